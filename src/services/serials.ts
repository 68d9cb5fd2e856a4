import type { Database } from '../db/database';
import { getLastSeq, raiseLastSeq } from '../db/serialCounterRepository';
import { getSettings } from '../db/settingsRepository';
import { getEffectiveSerialFormat } from '../domain/pro';
import { formatSerial, type SerialNumber } from '../domain/serial';

export interface AllocatedSerial extends SerialNumber {
  serial: string;
}

/** Returns the serial that a save at `now` would get after `offset` other saves, and spends nothing. */
export function previewSerial(database: Database, now: Date, offset: number = 0): string {
  const year = now.getFullYear();
  const seqNo = getLastSeq(database, year) + 1 + offset;
  return formatSerial({ year, seqNo }, getEffectiveSerialFormat(getSettings(database), now));
}

/** Spends `count` consecutive serials of the local calendar year. Call it inside a transaction. */
export function allocateSerials(database: Database, now: Date, count: number): AllocatedSerial[] {
  const year = now.getFullYear();
  const lastSeq = getLastSeq(database, year);
  const format = getEffectiveSerialFormat(getSettings(database), now);
  raiseLastSeq(database, year, lastSeq + count);
  return Array.from({ length: count }, (_, index) => {
    const serialNumber = { year, seqNo: lastSeq + 1 + index };
    return { ...serialNumber, serial: formatSerial(serialNumber, format) };
  });
}
