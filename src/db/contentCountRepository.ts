import type { ContentCounts } from '../domain/backup/contentCounts';
import type { Database } from './database';

export function getContentCounts(database: Database, schemaName: string = 'main'): ContentCounts {
  const [counts] = database.selectRows<ContentCounts>(
    `SELECT (SELECT count(*) FROM ${schemaName}.certificates) AS certificates,
            (SELECT count(*) FROM ${schemaName}.logEntries) AS logEntries,
            (SELECT count(*) FROM ${schemaName}.batches) AS batches,
            (SELECT count(*) FROM ${schemaName}.templates) AS templates,
            (SELECT count(*) FROM ${schemaName}.assets) AS assets,
            (SELECT count(*) FROM ${schemaName}.drafts) AS drafts`,
  );
  return counts;
}

/** Counts all certificates if `timestamp` is null. It reads the log, which has an index on `issuedAt`. */
export function countCertificatesIssuedAfter(database: Database, timestamp: string | null): number {
  const [{ certificateCount }] = database.selectRows<{ certificateCount: number }>(
    'SELECT count(*) AS certificateCount FROM logEntries WHERE issuedAt > ? AND NOT voided',
    [timestamp ?? ''],
  );
  return certificateCount;
}
