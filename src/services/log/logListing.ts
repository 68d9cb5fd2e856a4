import type { Database } from '../../db/database';
import {
  countLogEntries,
  listNewestLogEntries,
  type LogCounts,
  type LogFilter,
} from '../../db/logQueryRepository';
import { getMonthRange, intersectRanges, toTimeBounds, type DateRange } from '../../domain/dateRange';
import type { LogEntry } from '../../domain/records';
import { resolveLogSearch, type LogSearch } from './logSearch';

export { hasLogEntries, type LogCounts, type LogFilter } from '../../db/logQueryRepository';

export const LOG_PAGE_SIZE = 50;

export interface LogListItem {
  entry: LogEntry;
  /** Set on the first entry of each local month. It covers every match in that month, loaded or not. */
  monthCounts: LogCounts | null;
}

export interface LogListing extends LogSearch {
  /** Newest first, and never empty. */
  items: LogListItem[];
}

function addMonthCounts(database: Database, filter: LogFilter, entries: LogEntry[]): LogListItem[] {
  let monthStartTime: string | null = null;
  return entries.map((entry) => {
    if (monthStartTime !== null && entry.issuedAt >= monthStartTime) return { entry, monthCounts: null };
    const month = getMonthRange(new Date(entry.issuedAt));
    monthStartTime = toTimeBounds(month).startTime;
    const range = intersectRanges(month, filter.range);
    return { entry, monthCounts: countLogEntries(database, { ...filter, range }) };
  });
}

/** Returns the newest `limit` entries that match, or null if none does. */
export function findLogListing(
  database: Database,
  { range, query, limit }: { range: DateRange | null; query: string; limit: number },
): LogListing | null {
  const search = resolveLogSearch(database, range, query);
  if (!search) return null;
  const entries = listNewestLogEntries(database, search.filter, limit);
  if (entries.length === 0) return null;
  return { ...search, items: addMonthCounts(database, search.filter, entries) };
}
