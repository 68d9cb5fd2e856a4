import { toTimeBounds, type DateRange } from '../domain/dateRange';
import type { LogEntry } from '../domain/records';
import type { Database, SqlFragment } from './database';
import { toLogEntry, type LogEntryRow } from './logEntryRepository';

export interface LogFilter {
  /** Applies to the issue date. Null stands for all dates. */
  range: DateRange | null;
  /** Each term lists alternatives in folded text. An entry must contain one alternative of every term. */
  terms: string[][];
  /** Ids that are known to include every match. They spare a query the scan of `range`. */
  candidateIds?: string[];
}

export interface LogCounts {
  entryCount: number;
  /** Excludes voided entries, as does `deliveredCount`. */
  issuedCount: number;
  deliveredCount: number;
}

type SearchRow = Pick<LogEntryRow, 'id' | 'searchText'>;
type LogCursor = Pick<LogEntry, 'issuedAt' | 'seqNo'>;

export const ALL_LOG_ENTRIES: LogFilter = { range: null, terms: [] };

const UNBOUNDED_TIMES = { startTime: '0000', endTime: '9999' };
const NEWEST_FIRST = 'ORDER BY issuedAt DESC, seqNo DESC';

function buildSource({ range, terms, candidateIds }: LogFilter, cursor?: LogCursor): SqlFragment {
  const { startTime, endTime } = range ? toTimeBounds(range) : UNBOUNDED_TIMES;
  const conditions: SqlFragment[] = [
    // With a single lower bound, SQLite seeks to the cursor instead of scanning from `startTime`.
    cursor
      ? { sql: '(issuedAt, seqNo) > (?, ?)', parameters: [cursor.issuedAt, cursor.seqNo] }
      : { sql: 'issuedAt >= ?', parameters: [startTime] },
    { sql: 'issuedAt < ?', parameters: [endTime] },
    // Unlike LIKE, `instr` has no wildcards.
    ...terms.map((parameters) => ({
      sql: `(${parameters.map(() => 'instr(searchText, ?)').join(' OR ')})`,
      parameters,
    })),
  ];
  if (candidateIds) {
    conditions.push({
      sql: 'id IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(candidateIds)],
    });
  }
  return {
    sql: `FROM logEntries WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function hasLogEntries(database: Database, filter: LogFilter = ALL_LOG_ENTRIES): boolean {
  const { sql, parameters } = buildSource(filter);
  return database.selectFirstRow(`SELECT 1 ${sql} ${NEWEST_FIRST} LIMIT 1`, parameters) !== null;
}

export function countLogEntries(database: Database, filter: LogFilter): LogCounts {
  const { sql, parameters } = buildSource(filter);
  return database.selectRows<LogCounts>(
    `SELECT count(*) AS entryCount,
       count(*) FILTER (WHERE NOT voided) AS issuedCount,
       count(deliveredAt) FILTER (WHERE NOT voided) AS deliveredCount
     ${sql}`,
    parameters,
  )[0];
}

export function listNewestLogEntries(database: Database, filter: LogFilter, limit: number): LogEntry[] {
  const { sql, parameters } = buildSource(filter);
  return database
    .selectRows<LogEntryRow>(`SELECT * ${sql} ${NEWEST_FIRST} LIMIT ?`, [...parameters, limit])
    .map(toLogEntry);
}

export function listNewestSearchRows(database: Database, filter: LogFilter, limit: number): SearchRow[] {
  const { sql, parameters } = buildSource(filter);
  return database.selectRows(`SELECT id, searchText ${sql} ${NEWEST_FIRST} LIMIT ?`, [...parameters, limit]);
}

/** Lists oldest first, starting after `cursor` if there is one. */
export function listOldestLogEntries(
  database: Database,
  filter: LogFilter,
  { cursor, limit }: { cursor?: LogCursor; limit: number },
): LogEntry[] {
  const { sql, parameters } = buildSource(filter, cursor);
  return database
    .selectRows<LogEntryRow>(`SELECT * ${sql} ORDER BY issuedAt, seqNo LIMIT ?`, [...parameters, limit])
    .map(toLogEntry);
}
