// Textures repeat over the whole page. They are paths, because Android rounds SVG pattern tiles to whole pixels.
import type { Point, Size } from '../../domain/geometry';
import { buildLinePath, buildStarPath, formatPoint, mirrorHorizontally, repeatPath } from '../geometry';
import type { Ornament } from '../ornaments';

/** Repeats a tile on a grid that is centred horizontally. Odd rows are offset by half of `spacing`. */
function repeatOnGrid(
  page: Size,
  spacing: number,
  buildTile: (center: Point, rowIndex: number) => string,
): string {
  const sideColumnCount = Math.ceil(page.width / 2 / spacing);
  const rowCount = Math.ceil((2 * page.height) / spacing) + 1;
  return repeatPath(rowCount, (rowIndex) =>
    repeatPath(2 * sideColumnCount + 1, (columnIndex) => {
      const x = page.width / 2 + (columnIndex - sideColumnCount + (rowIndex % 2) / 2) * spacing;
      return buildTile({ x, y: (rowIndex * spacing) / 2 }, rowIndex);
    }),
  );
}

export function buildDots(page: Size): Ornament[] {
  // A short line with round caps draws a dot with a fraction of the path data of a circle.
  const pathData = repeatOnGrid(page, 32, (center) =>
    buildLinePath(center, { x: center.x + 0.1, y: center.y }),
  );
  return [{ pathData, stroke: 'watermark', strokeWidth: 2.8, isRounded: true, opacity: 0.2 }];
}

export function buildLattice({ width, height }: Size): Ornament[] {
  const spacing = 30;
  const run = height * 0.7;
  const diagonals = repeatPath(Math.ceil((width + run) / spacing), (index) =>
    buildLinePath({ x: index * spacing, y: 0 }, { x: index * spacing - run, y: height }),
  );
  return [
    {
      pathData: mirrorHorizontally(diagonals, width / 2),
      stroke: 'watermark',
      strokeWidth: 0.7,
      opacity: 0.2,
    },
  ];
}

export function buildWaves({ width, height }: Size): Ornament[] {
  const spacing = 9;
  const arcCount = 9;
  const arcWidth = width / arcCount;
  const pathData = repeatPath(Math.ceil(height / spacing) + 2, (rowIndex) => {
    const y = rowIndex * spacing;
    const arcs = repeatPath(arcCount, (index) => {
      const control = formatPoint((index + 0.5) * arcWidth, y + (index % 2 ? 16 : -16));
      return `Q${control} ${formatPoint((index + 1) * arcWidth, y)}`;
    });
    return `M${formatPoint(0, y)}${arcs}`;
  });
  return [{ pathData, stroke: 'watermark', strokeWidth: 0.7, opacity: 0.2 }];
}

export function buildStars(page: Size): Ornament[] {
  const pathData = repeatOnGrid(page, 84, (center, rowIndex) =>
    rowIndex % 2 ? buildStarPath(center, 7) : buildStarPath(center, 4.5, 4, 0.34),
  );
  return [{ pathData, fill: 'watermark', opacity: 0.14 }];
}
