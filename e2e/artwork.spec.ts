import { expect, test, type Page } from '@playwright/test';
import { EMBLEM_IDS, FRAME_ID, ORIENTATIONS, PAPERS } from '../src/domain/designOptions';
import { getPageSize, type Box } from '../src/domain/geometry';
import { getEmblemShapes } from '../src/rendering/emblems';
import { FRAMES, getFrameShapes } from '../src/rendering/frames';
import { buildShapesMarkup } from '../src/rendering/html/shapeMarkup';
import { createSvgDefinitions } from '../src/rendering/html/svgDefinitions';
import type { Shape } from '../src/rendering/shapes';

const CANVAS_SIZE = 900;
const PAGE_SIZES = PAPERS.flatMap((paper) =>
  ORIENTATIONS.map((orientation) => getPageSize(paper, orientation)),
);

interface PixelCounts {
  inside: number;
  outside: number;
}

/** Rasterises `shapes` at one pixel per point and counts the painted pixels inside and outside `box`. */
function countPaintedPixels(page: Page, shapes: Shape[], box: Box): Promise<PixelCounts> {
  const definitions = createSvgDefinitions();
  const markup = buildShapesMarkup(shapes, definitions);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${definitions.getMarkup()}${markup}</svg>`;
  return page.evaluate(
    async ({ svg, box, size }) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const context = new OffscreenCanvas(size, size).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const countPixels = ({ x, y, width, height }: Box): number =>
        new Uint32Array(context.getImageData(x, y, width, height).data.buffer).filter(Boolean).length;
      const inside = countPixels(box);
      return { inside, outside: countPixels({ x: 0, y: 0, width: size, height: size }) - inside };
    },
    { svg, box, size: CANVAS_SIZE },
  );
}

test('every frame paints only outside its safe area, on every page size', async ({ page }) => {
  for (const [name, frameId] of Object.entries(FRAME_ID)) {
    for (const pageSize of PAGE_SIZES) {
      const shapes = getFrameShapes(frameId, pageSize, 'navy');

      const { inside, outside } = await countPaintedPixels(
        page,
        shapes,
        FRAMES[frameId].getSafeArea(pageSize),
      );

      const label = `${name} at ${pageSize.width}x${pageSize.height}`;
      expect.soft(inside, label).toBe(0);
      expect.soft(outside, label).toBeGreaterThan(0);
    }
  }
});

test('every emblem paints only inside its box', async ({ page }) => {
  const box = { x: 50, y: 50, width: 120, height: 120 };
  for (const emblemId of EMBLEM_IDS) {
    const shapes = getEmblemShapes(emblemId, box, { metal: '#B88A35', primary: '#16264F', paper: '#FFFFFF' });

    const { inside, outside } = await countPaintedPixels(page, shapes, box);

    expect.soft(outside, emblemId).toBe(0);
    expect.soft(inside, emblemId).toBeGreaterThan(0);
  }
});

function listNonzeroFills(shapes: Shape[]): string[] {
  return shapes.flatMap((shape) => {
    if (shape.kind === 'group') return listNonzeroFills(shape.children);
    return shape.fill && !shape.fillRule ? [shape.pathData] : [];
  });
}

/** Counts the pixels that a subpath fills on its own, but that the whole of `pathData` leaves empty. */
function countCancelledPixels(page: Page, pathData: string): Promise<number> {
  return page.evaluate(
    ({ pathData, size }) => {
      const fillPaths = (paths: string[]): Uint8ClampedArray => {
        const context = new OffscreenCanvas(size, size).getContext('2d')!;
        paths.forEach((path) => context.fill(new Path2D(path)));
        return context.getImageData(0, 0, size, size).data;
      };
      const whole = fillPaths([pathData]);
      const union = fillPaths(pathData.split(/(?=M)/));
      let pixelCount = 0;
      for (let alphaIndex = 3; alphaIndex < whole.length; alphaIndex += 4) {
        if (union[alphaIndex] === 255 && whole[alphaIndex] === 0) pixelCount += 1;
      }
      return pixelCount;
    },
    { pathData, size: CANVAS_SIZE },
  );
}

// A mirrored subpath has the opposite winding, and cuts a hole where it overlaps an unmirrored one.
test('overlapping ornaments of a frame leave no hole', async ({ page }) => {
  for (const [name, frameId] of Object.entries(FRAME_ID)) {
    for (const pathData of listNonzeroFills(getFrameShapes(frameId, PAGE_SIZES[0], 'navy'))) {
      expect.soft(await countCancelledPixels(page, pathData), name).toBe(0);
    }
  }
});
