import { convertToAsciiDigits } from './digits';
import type { SerialFormat } from './serial';

export const MAX_SERIAL_AFFIX_LENGTH = 16;
export const MAX_NEXT_SEQ_NO = 999_999;
export const SERIAL_WIDTHS = [1, 2, 3, 4, 5, 6];
export const SERIAL_YEAR_DIGITS = [4, 2] as const;

export interface SerialSettings {
  format: SerialFormat;
  /** The sequence number of the next certificate in the current year. */
  nextSeqNo: number;
}

export interface SerialProblems {
  prefix: 'serialPrefixAmbiguous' | null;
  suffix: 'serialSuffixAmbiguous' | null;
  nextSeqNo: 'nextNumberOutOfRange' | null;
}

// With both excluded, the first "digit digit hyphen digits" of any serial is its own year and seqNo, so serials
// differ whatever their formats. Otherwise seqNo 1 with suffix "1" would equal seqNo 11 without a suffix.
const AMBIGUOUS_PREFIX = /\d\d-(\d|$)/;
const AMBIGUOUS_SUFFIX = /^\d/;

/** Returns NaN unless `text` is a whole number. */
export function parseSeqNo(text: string): number {
  const digits = convertToAsciiDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function findSerialProblems(
  { format, nextSeqNo }: SerialSettings,
  savedNextSeqNo: number,
): SerialProblems {
  // Issuing can take the counter past MAX_NEXT_SEQ_NO, so an unchanged value is always valid.
  const maxSeqNo = Math.max(MAX_NEXT_SEQ_NO, savedNextSeqNo);
  const isInRange = Number.isInteger(nextSeqNo) && nextSeqNo >= savedNextSeqNo && nextSeqNo <= maxSeqNo;
  return {
    prefix: AMBIGUOUS_PREFIX.test(format.prefix) ? 'serialPrefixAmbiguous' : null,
    suffix: AMBIGUOUS_SUFFIX.test(format.suffix) ? 'serialSuffixAmbiguous' : null,
    nextSeqNo: isInRange ? null : 'nextNumberOutOfRange',
  };
}
