import type { CellObject, WorkBook, WorkSheet } from 'xlsx';
import { AppError } from '../domain/errors';
import { buildGrid, cleanCell, hasText } from './grid';
import { loadSheetJs } from './sheetJs';
import type { RosterGrid, RosterRow, RosterSheet } from './types';

const DAYS_FROM_1900_TO_1904 = 1462;
/** Replaces Excel's "short date", whose order of day and month depends on the computer and is not in the file. */
const SHORT_DATE_FORMAT = 'yyyy-mm-dd';

function parseWorkbook(data: Uint8Array | string): WorkBook {
  try {
    return loadSheetJs().read(data, {
      type: typeof data === 'string' ? 'string' : 'array',
      dense: true,
      raw: true,
      // SheetJS reports hidden rows and number formats only with cellStyles.
      cellStyles: true,
      cellFormula: false,
      cellHTML: false,
      dateNF: SHORT_DATE_FORMAT,
    });
  } catch (cause) {
    const code = /password|encrypt/i.test(String(cause)) ? 'passwordProtected' : 'unreadable';
    throw new AppError(code, `SheetJS rejected the workbook: ${String(cause)}`, { cause });
  }
}

function formatNumberCell(value: number, cell: CellObject, isDate1904: boolean): string {
  const pattern = String(cell.z ?? 'General');
  // General shows a 12-digit phone number as 4.47701E+11.
  if (pattern === 'General' && Number.isInteger(value)) return String(value);
  if (cell.w !== undefined) return cell.w;
  // SheetJS has no text for patterns such as dd.mm.yyyy.
  const { format, isDateFormat }: typeof import('numfmt') = require('numfmt');
  const dayOffset = isDate1904 && isDateFormat(pattern) ? DAYS_FROM_1900_TO_1904 : 0;
  return format(pattern, value + dayOffset, { throws: false });
}

function getCellText(cell: CellObject | undefined, isDate1904: boolean): string {
  if (!cell || cell.t === 'z' || cell.t === 'e') return '';
  if (typeof cell.v === 'number') return cleanCell(formatNumberCell(cell.v, cell, isDate1904));
  return cleanCell(cell.w ?? String(cell.v ?? ''));
}

function readGrid(sheet: WorkSheet, isDate1904: boolean): RosterGrid {
  const sheetCells: CellObject[][] = sheet['!data'] ?? [];
  const rowsByIndex: RosterRow[] = [];
  // forEach and map skip holes, so a declared range of A1:XFD1048576 is never expanded.
  sheetCells.forEach((cells, rowIndex) => {
    if (sheet['!rows']?.[rowIndex]?.hidden) return;
    const row = { rowNumber: rowIndex + 1, cells: cells.map((cell) => getCellText(cell, isDate1904)) };
    if (hasText(row)) rowsByIndex[rowIndex] = row;
  });
  for (const { s: start, e: end } of sheet['!merges'] ?? []) {
    const text = getCellText(sheetCells[start.r]?.[start.c], isDate1904);
    rowsByIndex.slice(start.r, end.r + 1).forEach((row) => {
      row.cells[start.c] = text;
    });
  }
  return buildGrid(Object.values(rowsByIndex));
}

/** Returns the visible sheets of a binary workbook, or of an HTML or XML one that is decoded already. */
export function readWorkbook(data: Uint8Array | string): RosterSheet[] {
  const { SheetNames, Sheets, Workbook } = parseWorkbook(data);
  const isDate1904 = Boolean(Workbook?.WBProps?.date1904);
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => {
    // SheetJS omits a sheet that it fails to parse, and reports no error.
    if (!Sheets[name]) throw new AppError('unreadable', `The sheet "${name}" is corrupted`);
    return { name, ...readGrid(Sheets[name], isDate1904) };
  });
}
