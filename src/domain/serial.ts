export interface SerialFormat {
  prefix: string;
  suffix: string;
  yearDigits: 2 | 4;
  /** The minimum digit count of the sequence number. */
  width: number;
}

export interface SerialNumber {
  year: number;
  seqNo: number;
}

export const DEFAULT_SERIAL_FORMAT: SerialFormat = { prefix: 'No. ', suffix: '', yearDigits: 4, width: 4 };

export function formatSerial({ year, seqNo }: SerialNumber, format: SerialFormat): string {
  const yearText = String(year).slice(-format.yearDigits);
  return `${format.prefix}${yearText}-${String(seqNo).padStart(format.width, '0')}${format.suffix}`;
}
