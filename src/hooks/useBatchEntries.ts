import { useCallback, useState } from 'react';
import { listBatchEntries } from '../db/batchEntryRepository';
import type { Database } from '../db/database';
import type { BatchEntry, EntryFilter } from '../domain/batchEntries';
import { useDatabaseQuery } from './useDatabaseQuery';

const PAGE_SIZE = 60;

/** Reads only as many entries as the list has scrolled to. A new filter starts again with one page. */
export function useBatchEntries(
  batchId: string,
  { status, query }: EntryFilter,
): { entries: BatchEntry[]; loadMoreEntries: () => void } {
  const [loaded, setLoaded] = useState({ status, query, limit: PAGE_SIZE });
  const limit = loaded.status === status && loaded.query === query ? loaded.limit : PAGE_SIZE;
  const entries = useDatabaseQuery(
    useCallback(
      (database: Database) => listBatchEntries(database, batchId, { status, query }, { limit }),
      [batchId, status, query, limit],
    ),
  );

  function loadMoreEntries(): void {
    if (entries.length === limit) setLoaded({ status, query, limit: 2 * limit });
  }

  return { entries, loadMoreEntries };
}
