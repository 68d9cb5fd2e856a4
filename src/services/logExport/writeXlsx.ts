// SheetJS serializes a workbook in one synchronous call, which blocks for many seconds on a long log. So it
// writes the workbook with only the header row, and the other rows are streamed into its worksheet.
import { strFromU8, unzipSync, Zip, ZipDeflate, type Unzipped } from 'fflate';
import { runWithHandle } from '../../platform/runWithHandle';
import { escapeHtml } from '../../rendering/html/markup';
import { loadSheetJs } from '../../roster/sheetJs';
import type { ServiceContext } from '../serviceContext';
import { LOG_COLUMNS, type LogCell, type LogTable } from './logTable';

const CHUNK_SIZE = 100;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const SHEET_DATA_END = '</sheetData>';
const FIRST_DATA_ROW_NUMBER = 2;
const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
/** Captures the style index of the date cell in the placeholder row. */
const PLACEHOLDER_ROW = /<row r="2"[^>]*><c r="A2" s="(\d+)"/;
/** Captures the used range of the worksheet up to its last row number. */
const DIMENSION_END = /(<dimension ref="A1:[A-Z])\d+/;
const DAY_MS = 86_400_000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);
/** Characters that XML cannot hold, and an underscore that would be read as the start of an `_xHHHH_` escape. */
const ESCAPED_CHARACTERS = /[^\t\n\u0020-\uFFFD]|_(?=x[\da-f]{4}_)/gi;

/** Returns the files of a workbook that has the header row and a placeholder row with one date. */
function buildWorkbookParts({ translator: { t, direction }, rowCount }: LogTable): Unzipped {
  const { utils, write } = loadSheetJs();
  const sheet = utils.aoa_to_sheet([LOG_COLUMNS.map(({ headerKey }) => t(headerKey)), [new Date(0)]]);
  const reference = utils.encode_range({ r: 0, c: 0 }, { r: rowCount, c: LOG_COLUMNS.length - 1 });
  sheet['!autofilter'] = { ref: reference };
  sheet['!cols'] = LOG_COLUMNS.map(({ width }) => ({ wch: width }));
  const workbook = utils.book_new();
  utils.book_append_sheet(workbook, sheet, t('tabs.log'));
  workbook.Workbook = { Views: [{ RTL: direction === 'rtl' }] };
  return unzipSync(new Uint8Array(write(workbook, { type: 'array', bookType: 'xlsx' })));
}

function splitSheetXml(
  xml: string,
  rowCount: number,
): { head: string; tail: string; dateStyleIndex: string } {
  const match = PLACEHOLDER_ROW.exec(xml);
  if (!match) throw new Error(`xml must match ${PLACEHOLDER_ROW}, received ${xml}`);
  return {
    head: xml.slice(0, match.index).replace(DIMENSION_END, (_, prefix) => `${prefix}${rowCount + 1}`),
    tail: xml.slice(xml.indexOf(SHEET_DATA_END)),
    dateStyleIndex: match[1],
  };
}

function escapeCellText(text: string): string {
  return escapeHtml(
    text.replace(ESCAPED_CHARACTERS, (match) => `_x${match.charCodeAt(0).toString(16).padStart(4, '0')}_`),
  );
}

/** Returns the local date as Excel stores it, in days since its epoch. */
function toDayNumber(date: Date): number {
  return (Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) - EXCEL_EPOCH_MS) / DAY_MS;
}

function buildRowXml(cells: LogCell[], rowNumber: number, dateStyleIndex: string): string {
  const elements = cells.map((cell, columnIndex) => {
    if (!cell) return '';
    const reference = `${COLUMN_LETTERS[columnIndex]}${rowNumber}`;
    return cell instanceof Date
      ? `<c r="${reference}" s="${dateStyleIndex}"><v>${toDayNumber(cell)}</v></c>`
      : `<c r="${reference}" t="inlineStr"><is><t>${escapeCellText(cell)}</t></is></c>`;
  });
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

function addZipEntry(zip: Zip, path: string): ZipDeflate {
  const entry = new ZipDeflate(path, { level: 1 });
  zip.add(entry);
  return entry;
}

export async function writeXlsx({ fileStore }: ServiceContext, table: LogTable, uri: string): Promise<void> {
  const { [SHEET_PATH]: sheetBytes, ...otherParts } = buildWorkbookParts(table);
  const { head, tail, dateStyleIndex } = splitSheetXml(strFromU8(sheetBytes), table.rowCount);
  const encoder = new TextEncoder();
  await runWithHandle(fileStore.openWriter(uri), async (file) => {
    const zip = new Zip((error, bytes) => {
      if (error) throw error;
      file.writeBytes(bytes);
    });
    Object.entries(otherParts).forEach(([path, bytes]) => addZipEntry(zip, path).push(bytes, true));

    const sheetEntry = addZipEntry(zip, SHEET_PATH);
    sheetEntry.push(encoder.encode(head));
    await table.forEachChunk(CHUNK_SIZE, (rows, firstRowIndex) => {
      const firstRowNumber = FIRST_DATA_ROW_NUMBER + firstRowIndex;
      const elements = rows.map((cells, index) => buildRowXml(cells, firstRowNumber + index, dateStyleIndex));
      sheetEntry.push(encoder.encode(elements.join('')));
    });
    sheetEntry.push(encoder.encode(tail), true);
    zip.end();
  });
}
