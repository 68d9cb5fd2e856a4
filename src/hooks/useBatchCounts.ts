import { useCallback } from 'react';
import { getBatchCounts, type BatchCounts } from '../db/batchRepository';
import type { Database } from '../db/database';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useBatchCounts(batchId: string): BatchCounts {
  return useDatabaseQuery(useCallback((database: Database) => getBatchCounts(database, batchId), [batchId]));
}
