import { readFileSync } from 'node:fs';
import path from 'node:path';
import { utils, write, type BookType } from 'xlsx';
import type { Database } from '../../src/db/database';
import {
  createDraftRoster,
  readRosterTable,
  suggestRosterMapping,
  validateRoster,
  type ReadOptions,
  type RosterFile,
  type RosterSource,
  type RosterTable,
  type RosterValidation,
} from '../../src/roster';
import { createDraftBatch, type BatchDraft } from '../../src/services/batch/draftBatch';
import { findInheritedFieldMap, saveDraftRoster } from '../../src/services/batch/draftRoster';
import { buildDesign } from './factories';
import { TEST_TIME } from './testTime';

export function buildRosterFile(content: string | Uint8Array, fileName = 'list.csv'): RosterFile {
  return { kind: 'file', fileName, bytes: new Uint8Array(Buffer.from(content)) };
}

export function readRosterFixture(fileName: string): RosterFile {
  return buildRosterFile(readFileSync(path.join(__dirname, '../fixtures/rosters', fileName)), fileName);
}

export function buildWorkbookFile(
  rowsBySheet: Record<string, unknown[][]>,
  bookType: BookType = 'xlsx',
): RosterFile {
  const workbook = utils.book_new();
  for (const [name, rows] of Object.entries(rowsBySheet))
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows), name);
  return buildRosterFile(write(workbook, { type: 'buffer', bookType }), `list.${bookType}`);
}

export function readPastedTable(text: string): RosterTable {
  return readRosterTable({ kind: 'paste', text });
}

/** Reads and validates with the suggested mapping. A string is pasted text. */
export function importRoster(source: RosterSource | string, options?: ReadOptions): RosterValidation {
  const table = readRosterTable(
    typeof source === 'string' ? { kind: 'paste', text: source } : source,
    options,
  );
  return validateRoster(table, suggestRosterMapping(table));
}

export function importNames(source: RosterSource | string, options?: ReadOptions): string[] {
  return importRoster(source, options).recipients.map(({ name }) => name);
}

/** Returns a tab-separated table of "Pupil 1" to "Pupil <rowCount>" under a header. */
export function buildPastedList(rowCount: number): string {
  return ['Name\tClass', ...Array.from({ length: rowCount }, (_, index) => `Pupil ${index + 1}\t4A`)].join(
    '\n',
  );
}

export function pasteIntoDraft(database: Database, batchId: string, text: string): void {
  const loaded = { origin: 'paste', sourceName: '', content: { kind: 'text', text } } as const;
  saveDraftRoster(database, batchId, createDraftRoster(loaded, findInheritedFieldMap(database, batchId)));
}

/** Stores a draft, with `pastedText` as its list unless that is null, and returns its id. */
export function insertDraftBatch(
  database: Database,
  pastedText: string | null,
  overrides: Partial<BatchDraft> = {},
): string {
  const sharedValues = { group: '', organization: 'Riverside Academy', date: '2027-03-15', signerName: '' };
  const draft = {
    templateId: 'test-template',
    design: buildDesign(),
    sharedValues,
    title: 'Reading awards',
    ...overrides,
  };
  const { id } = createDraftBatch(database, draft, TEST_TIME);
  if (pastedText !== null) pasteIntoDraft(database, id, pastedText);
  return id;
}
