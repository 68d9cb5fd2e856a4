import { holdsDataValues, isDataValue, sampleColumn } from './columnContent';
import { isNameRole } from './columnRoles';
import { EXACT_SCORE, isCertainNameHeader, matchHeader, RECIPIENT_SCORE } from './matchHeader';
import type { RosterGrid, RosterRow } from './types';

/** The header is looked for, and can be chosen, among this many rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;

/** A name header and one more known header settle the search. */
const CERTAIN_SCORE = 3;
/** These names differ from the headers "Họ" and "Adı" only in accents. */
const COMMON_NAME = /^(?:Ho|Adi)$/;

function countFilledCells(row: RosterRow): number {
  return row.cells.filter((cell) => cell !== '').length;
}

/** True for a value such as "Student" in a column of roles, which other recipients have too. */
function isRepeatedValue(row: RosterRow, columnIndex: number, rows: RosterRow[]): boolean {
  const otherRows = rows.filter((other) => other.cells.join() !== row.cells.join());
  return otherRows.some((other) => other.cells[columnIndex] === row.cells[columnIndex]);
}

/** Counts 2 for each name header and 1 for each other known header. */
function scoreCells(cells: string[]): number {
  const roles = cells.flatMap((cell) => {
    const match = matchHeader(cell);
    if (!match || COMMON_NAME.test(cell)) return [];
    return match.score >= (isNameRole(match.role) ? RECIPIENT_SCORE : EXACT_SCORE) ? [match.role] : [];
  });
  return [...new Set(roles)].reduce((score, role) => score + (isNameRole(role) ? 2 : 1), 0);
}

/** True if `row` has words above a column of numbers, dates or addresses. */
function labelsDataColumn(row: RosterRow, rowsBelow: RosterRow[]): boolean {
  if (rowsBelow.length < 2 || row.cells.some(isDataValue)) return false;
  return row.cells.some(
    (cell, index) => /^\D+$/.test(cell) && holdsDataValues(sampleColumn(rowsBelow, index)),
  );
}

/** Returns the number of the row that holds the headers, or null if the first row is a recipient. */
export function findHeaderRowNumber(grid: RosterGrid): number | null {
  const rows = grid.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const certainRow =
    rows.find((row) => scoreCells(row.cells) >= CERTAIN_SCORE) ??
    rows.find((row) => row.cells.some(isCertainNameHeader));
  if (certainRow) return certainRow.rowNumber;

  // Titles fill fewer cells than the table, so weaker evidence counts only down to the first row of full width.
  const widths = rows.map(countFilledCells);
  const tableWidth = Math.max(...widths.slice(-3));
  const firstFullIndex = rows.findIndex(
    (row, index) => widths[index] >= tableWidth && !/:$/.test(row.cells[0]),
  );
  const candidates = rows
    .slice(0, firstFullIndex + 1)
    .filter((row) => countFilledCells(row) >= tableWidth / 2);
  const knownRow = candidates.findLast(
    (row) => scoreCells(row.cells.filter((_, index) => !isRepeatedValue(row, index, rows))) > 0,
  );
  const headerRow =
    knownRow ?? candidates.find((row) => labelsDataColumn(row, rows.slice(rows.indexOf(row) + 1)));
  return headerRow?.rowNumber ?? null;
}
