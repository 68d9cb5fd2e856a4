import { cleanCell, hasText } from './grid';
import type { RosterMapping, RosterRow, RosterTable, RowFixes } from './types';

export function buildFixedRow(rowNumber: number, cells: string[]): RosterRow {
  return { rowNumber, cells: cells.map(cleanCell), isFixed: true };
}

export function applyRowFixes(table: RosterTable, fixes: RowFixes): RosterTable {
  const rows = table.rows.map((row) =>
    fixes[row.rowNumber] ? buildFixedRow(row.rowNumber, fixes[row.rowNumber]) : row,
  );
  return { ...table, rows: rows.filter(hasText) };
}

export function buildRemovalFixes(rowNumbers: number[]): RowFixes {
  return Object.fromEntries(rowNumbers.map((rowNumber) => [rowNumber, []]));
}

/** Returns the fixes that empty the phone cell of each of `rowNumbers`. */
export function buildNoPhoneFixes(
  table: RosterTable,
  { columns }: RosterMapping,
  rowNumbers: number[],
): RowFixes {
  const selectedRowNumbers = new Set(rowNumbers);
  return Object.fromEntries(
    table.rows
      .filter((row) => selectedRowNumbers.has(row.rowNumber))
      .map((row) => [
        row.rowNumber,
        row.cells.map((cell, index) => (columns[index].role === 'phone' ? '' : cell)),
      ]),
  );
}
