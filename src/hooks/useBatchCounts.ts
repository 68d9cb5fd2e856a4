import { useCallback } from 'react';
import type { Database } from '../db/database';
import { getBatchCounts, type BatchCounts } from '../services/batch/batchQueries';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBatchCounts(batchId: string): BatchCounts {
  return useDatabaseQuery(useCallback((database: Database) => getBatchCounts(database, batchId), [batchId]));
}
