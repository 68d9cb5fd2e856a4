import { toTimeBounds, type DateRange } from '../domain/dateRange';
import type { LogEntry } from '../domain/records';
import type { Database, SqlValue } from './database';
import { toLogEntry, type LogEntryRow } from './logEntryRepository';

export interface LogFilter {
  /** Applies to the issue date. Null stands for all dates. */
  range: DateRange | null;
  /** Each term lists alternatives in folded text. An entry must contain one alternative of every term. */
  terms: string[][];
}

export interface LogCounts {
  entryCount: number;
  /** Excludes voided entries, as does `deliveredCount`. */
  issuedCount: number;
  deliveredCount: number;
}

type LogCursor = Pick<LogEntry, 'issuedAt' | 'seqNo'>;

export const ALL_LOG_ENTRIES: LogFilter = { range: null, terms: [] };

const UNBOUNDED_TIMES = { startTime: '0000', endTime: '9999' };
const NEWEST_FIRST = 'ORDER BY issuedAt DESC, seqNo DESC';

function buildSource({ range, terms }: LogFilter, cursor?: LogCursor): { sql: string; values: SqlValue[] } {
  const { startTime, endTime } = range ? toTimeBounds(range) : UNBOUNDED_TIMES;
  // With a single lower bound, SQLite seeks to the cursor instead of scanning from `startTime`.
  const lowerBound = cursor ? [cursor.issuedAt, cursor.seqNo] : [startTime, -1];
  const conditions = [
    '(issuedAt, seqNo) > (?, ?) AND issuedAt < ?',
    // Unlike LIKE, `instr` has no wildcards.
    ...terms.map((alternatives) => `(${alternatives.map(() => 'instr(searchText, ?)').join(' OR ')})`),
  ];
  return {
    sql: `FROM logEntries WHERE ${conditions.join(' AND ')}`,
    values: [...lowerBound, endTime, ...terms.flat()],
  };
}

export function hasLogEntries(database: Database, filter: LogFilter = ALL_LOG_ENTRIES): boolean {
  const { sql, values } = buildSource(filter);
  return database.selectFirstRow(`SELECT 1 ${sql} ${NEWEST_FIRST} LIMIT 1`, values) !== null;
}

export function countLogEntries(database: Database, filter: LogFilter): LogCounts {
  const { sql, values } = buildSource(filter);
  return database.selectRows<LogCounts>(
    `SELECT count(*) AS entryCount,
       count(*) FILTER (WHERE NOT voided) AS issuedCount,
       count(deliveredAt) FILTER (WHERE NOT voided) AS deliveredCount
     ${sql}`,
    values,
  )[0];
}

export function listNewestLogEntries(database: Database, filter: LogFilter, limit: number): LogEntry[] {
  const { sql, values } = buildSource(filter);
  return database
    .selectRows<LogEntryRow>(`SELECT * ${sql} ${NEWEST_FIRST} LIMIT ?`, [...values, limit])
    .map(toLogEntry);
}

export function listNewestSearchTexts(database: Database, filter: LogFilter, limit: number): string[] {
  const { sql, values } = buildSource(filter);
  return database
    .selectRows<{ searchText: string }>(`SELECT searchText ${sql} ${NEWEST_FIRST} LIMIT ?`, [
      ...values,
      limit,
    ])
    .map((row) => row.searchText);
}

/** Lists oldest first, starting after `cursor` if there is one. */
export function listOldestLogEntries(
  database: Database,
  filter: LogFilter,
  { cursor, limit }: { cursor?: LogCursor; limit: number },
): LogEntry[] {
  const { sql, values } = buildSource(filter, cursor);
  return database
    .selectRows<LogEntryRow>(`SELECT * ${sql} ORDER BY issuedAt, seqNo LIMIT ?`, [...values, limit])
    .map(toLogEntry);
}
