import { memo, useCallback, useMemo, type ReactElement } from 'react';
import type { Database } from '../../db/database';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { findBatch } from '../../services/batch/batchQueries';
import { getBatchSummary, type BatchSummary } from '../../services/recentWork';
import { CertificatePreview } from '../ScenePreview';

interface BatchThumbnailProps {
  batchId: string;
  maxWidth: number;
  maxHeight: number;
}

/** A string compares by value, so the chunks of a bulk write do not draw the certificate again. */
function getThumbnailJson(database: Database, batchId: string): string {
  const batch = findBatch(database, batchId);
  const summary = batch && getBatchSummary(database, batch);
  return JSON.stringify(summary && { design: summary.design, values: summary.values });
}

export const BatchThumbnail = memo(function BatchThumbnail({
  batchId,
  ...sizeProps
}: BatchThumbnailProps): ReactElement | null {
  const json = useDatabaseQuery(
    useCallback((database: Database) => getThumbnailJson(database, batchId), [batchId]),
  );
  const content = useMemo<Pick<BatchSummary, 'design' | 'values'> | null>(() => JSON.parse(json), [json]);
  return content && <CertificatePreview {...content} {...sizeProps} />;
});
