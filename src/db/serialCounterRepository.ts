import type { Database } from './database';

/** Returns the highest sequence number spent in `year`, or 0. */
export function getLastSeq(database: Database, year: number): number {
  return (
    database.selectFirstRow<{ lastSeq: number }>('SELECT lastSeq FROM serialCounters WHERE year = ?', [year])
      ?.lastSeq ?? 0
  );
}

/** Sets the counter of `year` to `lastSeq` unless it is higher already. */
export function raiseLastSeq(database: Database, year: number, lastSeq: number): void {
  database.runStatement(
    `INSERT INTO serialCounters (year, lastSeq) VALUES (?, ?)
     ON CONFLICT (year) DO UPDATE SET lastSeq = max(lastSeq, excluded.lastSeq)`,
    [year, lastSeq],
  );
}
