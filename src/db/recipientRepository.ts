import type { Recipient, RecipientFields } from '../domain/records';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

export type RecipientRow = Omit<Recipient, 'extra'> & { extra: string };

export function toRecipient(row: RecipientRow): Recipient {
  return { ...row, extra: JSON.parse(row.extra) };
}

export function insertRecipient(database: Database, recipient: Recipient): void {
  insertRow(database, 'recipients', { ...recipient, extra: JSON.stringify(recipient.extra) });
}

export function updateRecipient(database: Database, recipientId: string, fields: RecipientFields): void {
  updateRow(database, 'recipients', recipientId, { ...fields, extra: JSON.stringify(fields.extra) });
}
