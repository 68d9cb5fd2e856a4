import type { Box } from '../../domain/geometry';
import type { TextLine } from '../scene';
import { splitGraphemes } from '../text/graphemes';
import { createGraphemeLine, resolveSealFace } from './sealText';

const CELL_FILL_RATIO = 0.96;
const MAX_ROW_HEIGHT_RATIO = 1.25;

function getLongestRowLength(rows: string[][]): number {
  return Math.max(...rows.map((row) => row.length));
}

/** Returns about as many rows as columns. Their lengths differ by at most 1, and the longer ones come first. */
function splitIntoEvenRows(characters: string[]): string[][] {
  const rowCount = Math.round(Math.sqrt(characters.length));
  const shortLength = Math.floor(characters.length / rowCount);
  const longRowCount = characters.length % rowCount;
  const getRowStart = (rowIndex: number): number => rowIndex * shortLength + Math.min(rowIndex, longRowCount);
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    characters.slice(getRowStart(rowIndex), getRowStart(rowIndex + 1)),
  );
}

/** Keeps the line breaks of `texts` if they already form a nearly square grid. */
function splitIntoRows(texts: string[]): string[][] {
  const typedRows = texts.map((text) => splitGraphemes(text.replace(/\s/g, '')));
  const isNearlySquare = Math.abs(getLongestRowLength(typedRows) - typedRows.length) <= 1;
  return isNearlySquare ? typedRows : splitIntoEvenRows(typedRows.flat());
}

/** Fills the square `box` with the full-width characters of `texts`, in rows from the top left. */
export function layoutCharacterGrid(texts: string[], box: Box, color: string): TextLine[] {
  const rows = splitIntoRows(texts);
  const faceId = resolveSealFace(texts.join(''));
  const cellSize = box.width / Math.max(rows.length, getLongestRowLength(rows));
  const fontSize = cellSize * CELL_FILL_RATIO;
  const height = Math.min(box.height / rows.length, cellSize * MAX_ROW_HEIGHT_RATIO);
  const top = box.y + (box.height - height * rows.length) / 2;

  return rows.flatMap((row, rowIndex) => {
    const width = box.width / row.length;
    return row.map((text, columnIndex) => {
      const cell = { x: box.x + columnIndex * width, y: top + rowIndex * height, width, height };
      return createGraphemeLine({ text, box: cell, faceId, fontSize, color });
    });
  });
}
