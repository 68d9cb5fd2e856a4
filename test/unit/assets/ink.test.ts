import { svgPathBbox } from 'svg-path-bbox';
import { assetArtworkSchema } from '../../../src/domain/designSchema';
import { buildStrokePath, createInkArtwork, type Stroke } from '../../../src/rendering/artwork/ink';

const COLOR = '#1B2A56';

function buildHorizontalStroke(x: number, y: number, stepLength: number): Stroke {
  return Array.from({ length: 30 }, (_, index) => ({ x: x + index * stepLength, y }));
}

function getStrokeThickness(stroke: Stroke): number {
  const [, top, , bottom] = svgPathBbox(buildStrokePath(stroke));
  return bottom - top;
}

test('createInkArtwork crops to the bounds of the ink', () => {
  const { pathData, width, height } = createInkArtwork(
    [buildHorizontalStroke(200, 150, 5), buildHorizontalStroke(250, 300, 5)],
    COLOR,
  );

  const [left, top, right, bottom] = svgPathBbox(pathData);
  const margins = [left, top, width - right, height - bottom];
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...margins)).toBeLessThan(2);
});

test('a single tap gives an artwork that a backup accepts', () => {
  expect(assetArtworkSchema.safeParse(createInkArtwork([[{ x: 50, y: 50 }]], COLOR)).success).toBe(true);
});

test('a fast stroke is thinner than a slow one', () => {
  expect(getStrokeThickness(buildHorizontalStroke(0, 50, 18))).toBeLessThan(
    getStrokeThickness(buildHorizontalStroke(0, 50, 2)),
  );
});
