import { useCallback, useMemo } from 'react';
import type { Database } from '../db/database';
import type { CertificateDesign } from '../domain/design';
import type { Batch } from '../domain/records';
import { findBatch, getDesign } from '../services/batch/batchQueries';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServiceContext } from './useServiceContext';

export interface BatchDesign {
  batch: Batch;
  design: CertificateDesign;
}

/** Returns a batch and its design, or null once it is deleted. Both keep their identity until the batch changes. */
export function useBatchDesign(batchId: string): BatchDesign | null {
  const { database } = useServiceContext();
  // A string compares by value, so a write to another table causes no render.
  const batchJson = useDatabaseQuery(
    useCallback((source: Database) => JSON.stringify(findBatch(source, batchId)), [batchId]),
  );
  return useMemo(() => {
    const batch: Batch | null = JSON.parse(batchJson);
    return batch && { batch, design: getDesign(database, batch.designId) };
  }, [database, batchJson]);
}
