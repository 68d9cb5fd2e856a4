import { useCallback } from 'react';
import type { Database } from '../db/database';
import type { BatchEntry, EntryFilter } from '../domain/batchEntries';
import { listBatchEntries } from '../services/batch/batchQueries';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePageLimit } from './usePageLimit';

const PAGE_SIZE = 60;

/** Reads only as many entries as the list has scrolled to. A new filter starts again with one page. */
export function useBatchEntries(
  batchId: string,
  { status, query }: EntryFilter,
): { entries: BatchEntry[]; loadMoreEntries: () => void } {
  const { limit, raiseLimit } = usePageLimit(PAGE_SIZE, `${status} ${query}`);
  const entries = useDatabaseQuery(
    useCallback(
      (database: Database) => listBatchEntries(database, batchId, { status, query }, { limit }),
      [batchId, status, query, limit],
    ),
  );

  return { entries, loadMoreEntries: () => raiseLimit(entries.length) };
}
