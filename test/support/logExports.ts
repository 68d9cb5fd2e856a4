import { read, utils, type WorkSheet } from 'xlsx';
import { ALL_LOG_ENTRIES } from '../../src/db/logQueryRepository';
import type { LogEntry } from '../../src/domain/records';
import { createTranslator } from '../../src/i18n/translator';
import { exportLog, type LogExportRequest, type LogFormat } from '../../src/services/logExport/exportLog';
import { readFakePdfPages } from '../fakes/fakePrinter';
import { createTestContext, type TestContext } from './createTestContext';
import { insertLogEntries } from './logEntries';

export function createLogContext(entries: Partial<LogEntry>[]): TestContext {
  const context = createTestContext();
  insertLogEntries(context.database, entries);
  return context;
}

export function buildExportRequest(
  format: LogFormat,
  overrides: Partial<LogExportRequest> = {},
): LogExportRequest {
  return {
    format,
    filter: ALL_LOG_ENTRIES,
    query: '',
    translator: createTranslator('en'),
    paper: 'a4',
    ...overrides,
  };
}

export async function exportLogBytes(
  context: TestContext,
  format: LogFormat,
  overrides?: Partial<LogExportRequest>,
): Promise<Buffer> {
  const { uri } = await exportLog(context, buildExportRequest(format, overrides));
  return Buffer.from(await context.fileStore.readBytes(uri));
}

export function readFirstSheet(bytes: Buffer): WorkSheet {
  const { Sheets, SheetNames } = read(bytes, { cellDates: true, cellStyles: true, raw: true, UTC: true });
  return Sheets[SheetNames[0]];
}

export function readSheetRows(bytes: Buffer): unknown[][] {
  return utils.sheet_to_json(readFirstSheet(bytes), { header: 1, defval: null, UTC: true });
}

/** Exports the log, and returns the serials that the file holds, in their order. */
export async function listExportedSerials(
  context: TestContext,
  format: LogFormat,
  overrides?: Partial<LogExportRequest>,
): Promise<string[]> {
  const bytes = await exportLogBytes(context, format, overrides);
  const content = format === 'pdf' ? await readFakePdfPages(bytes) : readSheetRows(bytes);
  return JSON.stringify(content).match(/No\. \d+-\d+/g) ?? [];
}
