import type { ExportEntry } from '../domain/exportScope';
import type { Database } from './database';

/** Lists the certificates of a batch in the order of its roster. */
export function listExportEntries(database: Database, batchId: string): ExportEntry[] {
  return database.selectRows<ExportEntry>(
    `SELECT certificates.id AS certificateId, certificates.designId, certificates."group"
     FROM recipients JOIN certificates ON certificates.recipientId = recipients.id
     WHERE recipients.batchId = ?
     ORDER BY recipients.rowIndex`,
    [batchId],
  );
}
