import type { Certificate, RecipientFields } from '../domain/records';
import { toCertificate, type CertificateRow } from './certificateRepository';
import type { Database } from './database';

export interface UnsentCertificate {
  certificate: Certificate;
  rowIndex: number;
  /** Null where the roster row supplies no value. */
  rosterValues: Pick<RecipientFields, 'group' | 'organization'>;
}

export interface CertificateRevision extends Pick<
  Certificate,
  'id' | 'docTitle' | 'group' | 'organization' | 'date' | 'signerName'
> {
  logSearchText: string;
}

type UnsentRow = CertificateRow & {
  rowIndex: number;
  rosterGroup: string | null;
  rosterOrganization: string | null;
};

/** Returns up to `limit` saved or skipped certificates in list order, starting at `startRowIndex`. */
export function listUnsentCertificates(
  database: Database,
  batchId: string,
  startRowIndex: number,
  limit: number,
): UnsentCertificate[] {
  return database
    .selectRows<UnsentRow>(
      `SELECT certificates.*, rowIndex, recipients."group" AS rosterGroup, recipients.organization AS rosterOrganization
       FROM recipients JOIN certificates ON recipientId = recipients.id
       WHERE recipients.batchId = ? AND rowIndex >= ? AND status IN ('saved', 'skipped')
       ORDER BY rowIndex LIMIT ?`,
      [batchId, startRowIndex, limit],
    )
    .map(({ rowIndex, rosterGroup, rosterOrganization, ...row }) => ({
      certificate: toCertificate(row),
      rowIndex,
      rosterValues: { group: rosterGroup, organization: rosterOrganization },
    }));
}

/** Updates the certificates and their log entries with two statements, however many `revisions` there are. */
export function applyCertificateRevisions(
  database: Database,
  designId: string,
  revisions: CertificateRevision[],
): void {
  const json = JSON.stringify(revisions);
  database.runStatement(
    `UPDATE certificates
     SET designId = ?, docTitle = value ->> 'docTitle', "group" = value ->> 'group',
         organization = value ->> 'organization', date = value ->> 'date', signerName = value ->> 'signerName'
     FROM json_each(?) WHERE certificates.id = value ->> 'id'`,
    [designId, json],
  );
  database.runStatement(
    `UPDATE logEntries SET docTitle = value ->> 'docTitle', searchText = value ->> 'logSearchText'
     FROM json_each(?) WHERE certificateId = value ->> 'id'`,
    [json],
  );
}
