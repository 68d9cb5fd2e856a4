// A draft of changes to a certificate, batch or template has the id of that record. Triggers delete it with the record.
import type { EditorDraft } from '../domain/editorDraft';
import type { Database } from './database';

interface DraftRow {
  id: string;
  content: string;
}

export function upsertDraft(database: Database, draftId: string, draft: EditorDraft): void {
  database.runStatement('INSERT OR REPLACE INTO drafts (id, content) VALUES (?, ?)', [
    draftId,
    JSON.stringify(draft),
  ]);
}

export function findDraft(database: Database, draftId: string): EditorDraft | null {
  const row = database.selectFirstRow<DraftRow>('SELECT * FROM drafts WHERE id = ?', [draftId]);
  return row && JSON.parse(row.content);
}

/** Returns the most recently changed draft first. */
export function listDrafts(database: Database): (EditorDraft & { id: string })[] {
  return database
    .selectRows<DraftRow>("SELECT * FROM drafts ORDER BY content ->> 'updatedAt' DESC, rowid DESC")
    .map(({ id, content }) => ({ ...JSON.parse(content), id }));
}

export function deleteDraft(database: Database, draftId: string): void {
  database.runStatement('DELETE FROM drafts WHERE id = ?', [draftId]);
}
