import { toCalendarDate } from '../../domain/calendarDate';
import type { LanguageTag } from '../../domain/languages';
import { formatDate } from '../../i18n/dates';
import { runWithHandle } from '../../platform/runWithHandle';
import { loadSheetJs } from '../../roster/sheetJs';
import type { ServiceContext } from '../serviceContext';
import { LOG_COLUMNS, type LogCell, type LogTable } from './logTable';

const CHUNK_SIZE = 250;
/** Without it, Excel decodes the file with a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]/;
const BOOLEAN_LITERAL = /^(true|false)$/i;
const MONTH_ABBREVIATION_LENGTH = 3;

function extractLetters(text: string): string {
  return text.replace(/\P{L}+/gu, '').toLowerCase();
}

/** Returns the words beside which a spreadsheet still reads digits as a value, as in "1E5" or "March 2027". */
function listValueWords(language: LanguageTag): Set<string> {
  const monthNames = Array.from({ length: 12 }, (_, monthIndex) => new Date(2000, monthIndex, 1))
    .flatMap((date) => [formatDate(date, 'en', 'monthYear'), formatDate(date, language, 'monthYear')])
    .map(extractLetters);
  const abbreviations = monthNames.map((name) => name.slice(0, MONTH_ABBREVIATION_LENGTH));
  return new Set(['', 'e', 'am', 'pm', ...monthNames, ...abbreviations]);
}

/** Quotes do not stop Excel from interpreting a field. An apostrophe stops a formula, and a tab a conversion. */
function formatCell(cell: LogCell, valueWords: Set<string>): string {
  if (cell === null) return '';
  if (cell instanceof Date) return toCalendarDate(cell);
  if (FORMULA_START.test(cell)) return `'${cell}`;
  const isConvertible = /\d/.test(cell) ? valueWords.has(extractLetters(cell)) : BOOLEAN_LITERAL.test(cell);
  return isConvertible ? `\t${cell}` : cell;
}

export async function writeCsv({ fileStore }: ServiceContext, table: LogTable, uri: string): Promise<void> {
  const { utils } = loadSheetJs();
  const { t, language } = table.translator;
  const valueWords = listValueWords(language);
  const encoder = new TextEncoder();

  function encodeRows(rows: LogCell[][]): Uint8Array {
    const texts = rows.map((cells) => cells.map((cell) => formatCell(cell, valueWords)));
    const sheet = utils.aoa_to_sheet(texts, { dense: true });
    return encoder.encode(utils.sheet_to_csv(sheet, { RS: LINE_END, forceQuotes: true }) + LINE_END);
  }

  await runWithHandle(fileStore.openWriter(uri), async (file) => {
    file.writeBytes(encoder.encode(BYTE_ORDER_MARK));
    file.writeBytes(encodeRows([LOG_COLUMNS.map(({ headerKey }) => t(headerKey))]));
    await table.forEachChunk(CHUNK_SIZE, (rows) => file.writeBytes(encodeRows(rows)));
  });
}
