// Each function runs a fixed number of statements, however many rows it changes. Call it inside a transaction.
import type { LogEntry } from '../domain/records';
import type { Database } from './database';
import { getLogSearchText } from './logEntryRepository';

/** From `start` up to but not including `end`. */
export interface IndexRange {
  start: number;
  end: number;
}

const RECIPIENT_IDS_IN_RANGE =
  'SELECT id FROM recipients WHERE batchId = ? AND rowIndex >= ? AND rowIndex < ?';
const CERTIFICATE_IDS_IN_RANGE = `SELECT id FROM certificates WHERE recipientId IN (${RECIPIENT_IDS_IN_RANGE})`;

/** A certificate that is delivered already keeps its first delivery time. */
export function setDelivered(
  database: Database,
  certificateIds: readonly string[],
  deliveredAt: string,
): void {
  const parameters = [deliveredAt, JSON.stringify(certificateIds)];
  database.runStatement(
    `UPDATE certificates SET status = 'delivered', deliveredAt = coalesce(deliveredAt, ?)
     WHERE id IN (SELECT value FROM json_each(?))`,
    parameters,
  );
  database.runStatement(
    `UPDATE logEntries SET deliveredAt = coalesce(deliveredAt, ?)
     WHERE certificateId IN (SELECT value FROM json_each(?)) AND NOT voided`,
    parameters,
  );
}

export function setLogBatchTitle(
  database: Database,
  batchId: string,
  rowRange: IndexRange,
  batchTitle: string,
): void {
  const searchTexts = database
    .selectRows<Pick<LogEntry, 'id' | 'recipientName' | 'serial' | 'docTitle'>>(
      `SELECT id, recipientName, serial, docTitle FROM logEntries WHERE certificateId IN (${CERTIFICATE_IDS_IN_RANGE})`,
      [batchId, rowRange.start, rowRange.end],
    )
    .map((entry) => [entry.id, getLogSearchText({ ...entry, batchTitle })]);
  database.runStatement(
    'UPDATE logEntries SET batchTitle = ?, searchText = value FROM json_each(?) WHERE logEntries.id = key',
    [batchTitle, JSON.stringify(Object.fromEntries(searchTexts))],
  );
}

/** Deletes recipients with their certificates, and voids their log entries. */
export function deleteRecipientRange(database: Database, batchId: string, rowRange: IndexRange): void {
  const parameters = [batchId, rowRange.start, rowRange.end];
  database.runStatement(
    `UPDATE logEntries SET voided = 1 WHERE certificateId IN (${CERTIFICATE_IDS_IN_RANGE})`,
    parameters,
  );
  database.runStatement(
    `DELETE FROM certificates WHERE recipientId IN (${RECIPIENT_IDS_IN_RANGE})`,
    parameters,
  );
  database.runStatement(`DELETE FROM recipients WHERE id IN (${RECIPIENT_IDS_IN_RANGE})`, parameters);
}
