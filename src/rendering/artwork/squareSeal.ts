import { layoutCharacterGrid } from './characterGrid';
import { getCenteredBox, SQUARE_CONTENT_SIZE, type SealDrawing } from './sealCanvas';
import { drawRowRules, isCjkText, layoutStraightText, splitIntoRowBoxes } from './sealText';

const ROW_PADDING = 4;
const GRID_BOX = getCenteredBox(SQUARE_CONTENT_SIZE);
const ROWS_BOX = getCenteredBox(SQUARE_CONTENT_SIZE - 2 * ROW_PADDING, SQUARE_CONTENT_SIZE);
const FONT_SIZE_PER_ROW_HEIGHT = 0.62;

function drawRuledRows(texts: string[], color: string): SealDrawing {
  const rowBoxes = splitIntoRowBoxes(ROWS_BOX, texts.length);
  return {
    shapes: drawRowRules(rowBoxes, color),
    lines: rowBoxes.flatMap((row, rowIndex) => {
      const box = { ...row, y: row.y + ROW_PADDING, height: row.height - 2 * ROW_PADDING };
      return layoutStraightText(texts[rowIndex], box, {
        fontSize: row.height * FONT_SIZE_PER_ROW_HEIGHT,
        color,
      });
    }),
  };
}

export function drawSquareSealContent(texts: string[], color: string): SealDrawing {
  const filledTexts = texts.filter(Boolean);
  if (!isCjkText(filledTexts.join(''))) return drawRuledRows(filledTexts, color);
  return { shapes: [], lines: layoutCharacterGrid(filledTexts, GRID_BOX, color) };
}
