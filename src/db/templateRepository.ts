import type { CustomTemplate } from '../domain/records';
import type { Database } from './database';
import { insertRow, updateRow } from './rows';

type TemplateRow = Omit<CustomTemplate, 'design'> & { design: string };

function toRow(template: CustomTemplate): TemplateRow {
  return { ...template, design: JSON.stringify(template.design) };
}

function toTemplate(row: TemplateRow): CustomTemplate {
  return { ...row, design: JSON.parse(row.design) };
}

export function insertCustomTemplate(database: Database, template: CustomTemplate): void {
  insertRow(database, 'templates', toRow(template));
}

export function updateCustomTemplate(database: Database, template: CustomTemplate): void {
  updateRow(database, 'templates', template.id, toRow(template));
}

export function deleteCustomTemplate(database: Database, templateId: string): void {
  database.runStatement('DELETE FROM templates WHERE id = ?', [templateId]);
}

export function findCustomTemplate(database: Database, templateId: string): CustomTemplate | null {
  const row = database.selectFirstRow<TemplateRow>('SELECT * FROM templates WHERE id = ?', [templateId]);
  return row && toTemplate(row);
}

export function findTemplateByImportHash(database: Database, importHash: string): CustomTemplate | null {
  const row = database.selectFirstRow<TemplateRow>('SELECT * FROM templates WHERE importHash = ?', [
    importHash,
  ]);
  return row && toTemplate(row);
}

/** Returns the newest template first. */
export function listCustomTemplates(database: Database): CustomTemplate[] {
  return database
    .selectRows<TemplateRow>('SELECT * FROM templates ORDER BY createdAt DESC, rowid DESC')
    .map(toTemplate);
}
