import type { Recipient, RecipientFields } from '../domain/records';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

type RecipientRow = Omit<Recipient, 'extra'> & { extra: string };

function toRecipient(row: RecipientRow): Recipient {
  return { ...row, extra: JSON.parse(row.extra) };
}

export function insertRecipient(database: Database, recipient: Recipient): void {
  insertRow(database, 'recipients', { ...recipient, extra: JSON.stringify(recipient.extra) });
}

export function updateRecipient(
  database: Database,
  recipientId: string,
  fields: Partial<RecipientFields> & Pick<RecipientFields, 'extra'>,
): void {
  updateRow(database, 'recipients', recipientId, { ...fields, extra: JSON.stringify(fields.extra) });
}

/** Returns up to `limit` recipients in list order, starting at `startRowIndex`. */
export function listRecipients(
  database: Database,
  batchId: string,
  startRowIndex: number,
  limit: number,
): Recipient[] {
  return database
    .selectRows<RecipientRow>(
      'SELECT * FROM recipients WHERE batchId = ? AND rowIndex >= ? ORDER BY rowIndex LIMIT ?',
      [batchId, startRowIndex, limit],
    )
    .map(toRecipient);
}

/** Like `listRecipients`, for those who have no certificate yet. */
export function listPendingRecipients(
  database: Database,
  batchId: string,
  startRowIndex: number,
  limit: number,
): Recipient[] {
  return database
    .selectRows<RecipientRow>(
      `SELECT * FROM recipients
       WHERE batchId = ? AND rowIndex >= ?
         AND NOT EXISTS (SELECT 1 FROM certificates WHERE recipientId = recipients.id)
       ORDER BY rowIndex LIMIT ?`,
      [batchId, startRowIndex, limit],
    )
    .map(toRecipient);
}

export function deleteRecipients(database: Database, batchId: string): void {
  database.runStatement('DELETE FROM recipients WHERE batchId = ?', [batchId]);
}

/** Returns the index after the last recipient of the batch, or 0 if it has none. */
export function getNextRowIndex(database: Database, batchId: string): number {
  const [{ rowIndex }] = database.selectRows<{ rowIndex: number | null }>(
    'SELECT max(rowIndex) AS rowIndex FROM recipients WHERE batchId = ?',
    [batchId],
  );
  return rowIndex === null ? 0 : rowIndex + 1;
}
