import { buildLinePath } from '../geometry';
import type { Shape } from '../shapes';
import { layoutCharacterGrid } from './characterGrid';
import { getCenteredBox, SQUARE_CONTENT_SIZE, type SealDrawing } from './sealCanvas';
import { isCjkText, layoutStraightText } from './sealText';

const GRID_BOX = getCenteredBox(SQUARE_CONTENT_SIZE);
const ROWS_BOX = getCenteredBox(SQUARE_CONTENT_SIZE - 8, SQUARE_CONTENT_SIZE);

function drawRule(y: number, color: string): Shape {
  const pathData = buildLinePath({ x: ROWS_BOX.x, y }, { x: ROWS_BOX.x + ROWS_BOX.width, y });
  return { kind: 'path', pathData, stroke: color, strokeWidth: 2 };
}

function drawRuledRows(texts: string[], color: string): SealDrawing {
  const height = ROWS_BOX.height / texts.length;
  const rowBoxes = texts.map((_, rowIndex) => ({ ...ROWS_BOX, y: ROWS_BOX.y + rowIndex * height, height }));
  return {
    shapes: rowBoxes.slice(1).map(({ y }) => drawRule(y, color)),
    lines: texts.flatMap((text, rowIndex) =>
      layoutStraightText(text, rowBoxes[rowIndex], {
        fontSize: height * 0.62,
        minFontSize: height * 0.3,
        color,
      }),
    ),
  };
}

export function drawSquareSealContent(texts: string[], color: string): SealDrawing {
  const filledTexts = texts.filter(Boolean);
  if (!isCjkText(filledTexts.join(''))) return drawRuledRows(filledTexts, color);
  return { shapes: [], lines: layoutCharacterGrid(filledTexts, GRID_BOX, color) };
}
