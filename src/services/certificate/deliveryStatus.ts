import { getCertificate, updateCertificate } from '../../db/certificateRepository';
import type { Database } from '../../db/database';
import { updateLogEntry } from '../../db/logEntryRepository';
import type { Certificate } from '../../domain/records';

type DeliveryChanges = Partial<Pick<Certificate, 'status' | 'sentAt' | 'deliveredAt'>>;

function changeDelivery(
  database: Database,
  certificateId: string,
  getChanges: (certificate: Certificate) => DeliveryChanges,
): void {
  database.runTransaction(() => {
    const original = getCertificate(database, certificateId);
    const certificate = { ...original, ...getChanges(original) };
    updateCertificate(database, certificate);
    updateLogEntry(database, certificateId, { deliveredAt: certificate.deliveredAt });
  });
}

/** Records that the share sheet or the composer returned. A delivered certificate stays delivered. */
export function markSent(database: Database, certificateId: string, sentAt: Date): void {
  changeDelivery(database, certificateId, ({ status }) => ({
    status: status === 'delivered' ? status : 'sent',
    sentAt: sentAt.toISOString(),
  }));
}

/** A certificate that is delivered already keeps its first delivery time. */
export function markDelivered(database: Database, certificateId: string, deliveredAt: Date): void {
  changeDelivery(database, certificateId, (certificate) => ({
    status: 'delivered',
    deliveredAt: certificate.deliveredAt ?? deliveredAt.toISOString(),
  }));
}

export function undoDelivery(database: Database, certificateId: string): void {
  changeDelivery(database, certificateId, ({ sentAt }) => ({
    status: sentAt ? 'sent' : 'saved',
    deliveredAt: null,
  }));
}

/** Only a saved certificate becomes skipped. */
export function markSkipped(database: Database, certificateId: string): void {
  changeDelivery(database, certificateId, ({ status }) => ({
    status: status === 'saved' ? 'skipped' : status,
  }));
}
