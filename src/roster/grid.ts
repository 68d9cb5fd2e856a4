import { AppError } from '../domain/errors';
import { trimPadding } from '../domain/text';
import { loadSheetJs } from './sheetJs';
import type { RosterGrid, RosterRow } from './types';

const MAX_COLUMN_COUNT = 256;

const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NULL!|NUM!)$/;
/** The rule under the header, or the code fence, of a table that was copied from a chat. */
const MARKDOWN_SYNTAX = /^(?::?[-=]{3,}:?|```\w*)$/;

export function cleanCell(text: string): string {
  const cell = trimPadding(text.normalize('NFC').replace(/\r\n?/g, '\n'));
  return FORMULA_ERROR.test(cell) || MARKDOWN_SYNTAX.test(cell) ? '' : cell;
}

export function getColumnLabel(columnIndex: number): string {
  return loadSheetJs().utils.encode_col(columnIndex);
}

export function hasText(row: RosterRow): boolean {
  return row.cells.some((cell) => cell !== '');
}

/** Drops the rows and columns without text. The cells of `sparseRows` are clean, and may have holes. */
export function buildGrid(sparseRows: RosterRow[]): RosterGrid {
  const usedIndexes = new Set<number>();
  for (const row of sparseRows) {
    row.cells.forEach((cell, index) => {
      if (cell !== '') usedIndexes.add(index);
    });
  }
  if (usedIndexes.size > MAX_COLUMN_COUNT) {
    throw new AppError(
      'tooManyColumns',
      `A roster may have ${MAX_COLUMN_COUNT} columns, received ${usedIndexes.size}`,
      {
        values: { limit: MAX_COLUMN_COUNT },
      },
    );
  }
  const columnIndexes = [...usedIndexes].sort((first, second) => first - second);
  return {
    columnLabels: columnIndexes.map(getColumnLabel),
    rows: sparseRows
      .filter(hasText)
      .map((row) => ({ ...row, cells: columnIndexes.map((index) => row.cells[index] ?? '') })),
  };
}

/** Returns the rows below the header, without the repeats of the header that a paginated list has. */
export function listDataRows({ rows }: RosterGrid, headerRowNumber: number | null): RosterRow[] {
  if (headerRowNumber === null) return rows;
  const headerCells = rows.find((row) => row.rowNumber === headerRowNumber)?.cells ?? [];
  return rows.filter(
    (row) => row.rowNumber > headerRowNumber && row.cells.some((cell, index) => cell !== headerCells[index]),
  );
}
