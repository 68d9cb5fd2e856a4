import { AppError } from '../domain/errors';
import { REPLACEMENT_CHARACTER } from '../domain/text';
import { decodeText } from './encodings';
import { listDataRows } from './grid';
import { findHeaderRowNumber } from './headerRow';
import { inflateWorkbook } from './inflateWorkbook';
import { readDelimitedText } from './readDelimitedText';
import { readWorkbook } from './readWorkbook';
import { assertRosterSize } from './rosterSize';
import type {
  ReadOptions,
  RosterContent,
  RosterGrid,
  RosterSheet,
  RosterSource,
  RosterTable,
  TableOptions,
} from './types';

/** XLSX, ODS and Numbers. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** XLS, and XLSX with a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
/** School and membership systems export HTML or XML under an .xls name. */
const MARKUP_START = /^\s*<(?:\?xml|!doctype|html|table)/i;
/** Control characters, or the start of a PDF, RTF or JSON file. */
const OTHER_FORMAT = /[\u0000-\u0008]|^(?:%PDF|\{\\rtf|\[?\s*\{\s*")/;
/** A byte order mark that survived a copy, and the end-of-file mark of DOS programs. */
const FILE_MARKS = /^\ufeff|\u001a$/g;

const MAX_COVER_ROW_COUNT = 5;

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}

function hasDataRows(grid: RosterGrid): boolean {
  return listDataRows(grid, findHeaderRowNumber(grid)).length > 0;
}

function readWorkbookContent(data: Uint8Array | string): RosterContent {
  return { kind: 'workbook', sheets: readWorkbook(data).filter(hasDataRows) };
}

function readFileContent(fileName: string, bytes: Uint8Array, encoding?: string): RosterContent {
  if (hasSignature(bytes, ZIP_SIGNATURE)) return readWorkbookContent(inflateWorkbook(bytes));
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) return readWorkbookContent(bytes);
  const text = decodeText(bytes, encoding);
  if (OTHER_FORMAT.test(text))
    throw new AppError('unreadable', `"${fileName}" is neither a workbook nor a text table`);
  if (!encoding && text.includes(REPLACEMENT_CHARACTER)) {
    throw new AppError(
      'encodingRequired',
      `"${fileName}" is not valid UTF-8, and options.encoding is not set`,
    );
  }
  return MARKUP_START.test(text) ? readWorkbookContent(text) : { kind: 'text', text };
}

/** Decodes `source`. The format comes from the content, because file names are often wrong. */
export function readRosterContent(source: RosterSource, encoding?: string): RosterContent {
  assertRosterSize(source.kind === 'paste' ? source.text.length : source.bytes.length);
  if (source.kind === 'paste') return { kind: 'text', text: source.text };
  return readFileContent(source.fileName, source.bytes, encoding);
}

/** Returns the first sheet, unless it is a cover of a few lines and a later sheet has a header. */
function getDefaultSheet(sheets: RosterSheet[]): RosterSheet {
  if (sheets[0].rows.length > MAX_COVER_ROW_COUNT) return sheets[0];
  return sheets.find((sheet) => findHeaderRowNumber(sheet) !== null) ?? sheets[0];
}

function findTable(content: RosterContent, options: TableOptions): RosterTable | null {
  if (content.kind === 'text') {
    const grid = readDelimitedText(content.text.replace(FILE_MARKS, ''), options.delimiter);
    return hasDataRows(grid) ? { ...grid, sheetNames: [], sheetName: null } : null;
  }
  if (content.sheets.length === 0) return null;
  const { name, ...grid } =
    content.sheets.find((sheet) => sheet.name === options.sheetName) ?? getDefaultSheet(content.sheets);
  return { ...grid, sheetNames: content.sheets.map((sheet) => sheet.name), sheetName: name, delimiter: null };
}

/** Throws `empty` if `content` has no row other than a header. */
export function buildRosterTable(content: RosterContent, options: TableOptions = {}): RosterTable {
  const table = findTable(content, options);
  if (!table) throw new AppError('empty', `The ${content.kind} has no data rows`);
  return table;
}

/**
 * Throws an AppError with the code `empty`, `unreadable`, `passwordProtected`, `encodingRequired`,
 * `rosterTooLarge` or `tooManyColumns`.
 */
export function readRosterTable(source: RosterSource, options: ReadOptions = {}): RosterTable {
  return buildRosterTable(readRosterContent(source, options.encoding), options);
}
