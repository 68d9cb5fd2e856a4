import { deleteCertificateWithRecipient, getCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { deleteUnreferencedDesigns } from '../../db/designRepository';
import { updateLogEntry } from '../../db/logEntryRepository';

/** Deletes a certificate and voids its log entry. Its serial stays spent. */
export function deleteCertificate(database: Database, certificateId: string): void {
  database.runTransaction(() => {
    deleteCertificateWithRecipient(database, getCertificate(database, certificateId));
    updateLogEntry(database, certificateId, { voided: true });
    deleteUnreferencedDesigns(database);
  });
}
