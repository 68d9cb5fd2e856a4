import { AppError } from '../domain/errors';
import { trimPadding } from '../domain/recipientName';
import { loadSheetJs } from './sheetJs';
import type { RosterGrid, RosterRow } from './types';

const MAX_COLUMN_COUNT = 256;

const FORMULA_ERROR = /^#(?:N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NULL!|NUM!)$/;
/** A rule under a header, as in a Markdown table. */
const HORIZONTAL_RULE = /^:?[-=]{3,}:?$/;

export function cleanCell(text: string): string {
  const cell = trimPadding(text.normalize('NFC').replace(/\r\n?/g, '\n'));
  return FORMULA_ERROR.test(cell) || HORIZONTAL_RULE.test(cell) ? '' : cell;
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
    columnLabels: columnIndexes.map((index) => loadSheetJs().utils.encode_col(index)),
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
