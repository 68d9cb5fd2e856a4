import { useCallback, useDeferredValue, useMemo } from 'react';
import type { Database } from '../../db/database';
import { getPresetRange, type DateRange } from '../../domain/dateRange';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useToday } from '../../hooks/useToday';
import { findLogListing, LOG_PAGE_SIZE, type LogListing } from '../../services/log/logListing';

export type LogPeriod = 'all' | 'thisMonth' | 'thisYear' | DateRange;

interface PagedLogListing {
  listing: LogListing | null;
  /** Changes with the dates and the search. */
  filterKey: string;
  loadMoreEntries: () => void;
}

/** Reads as many entries as the list has scrolled to. The search runs after the typed character has rendered. */
export function useLogListing(period: LogPeriod, typedQuery: string): PagedLogListing {
  const today = useToday();
  const query = useDeferredValue(typedQuery);
  const range = useMemo(() => {
    if (period === 'all') return null;
    return typeof period === 'string' ? getPresetRange(period, today) : period;
  }, [period, today]);

  const filterKey = JSON.stringify([range, query]);
  const { limit, raiseLimit } = usePageLimit(LOG_PAGE_SIZE, filterKey);
  const listing = useDatabaseQuery(
    useCallback(
      (database: Database) => findLogListing(database, { range, query, limit }),
      [range, query, limit],
    ),
  );

  return { listing, filterKey, loadMoreEntries: () => raiseLimit(listing?.items.length ?? 0) };
}
