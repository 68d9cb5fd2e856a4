// Renders the brand mark to the icon and splash images in assets/.
import { launchChromium } from '../dev/server/chromium';
import {
  BRAND_BACKGROUND,
  BRAND_MARK_SIZE,
  buildBrandMarkShapes,
  buildBrandSilhouette,
  buildBrandSymbol,
} from '../src/rendering/brandMark';
import { buildRectanglePath } from '../src/rendering/geometry';
import { buildShapesMarkup } from '../src/rendering/html/shapeMarkup';
import { createSvgDefinitions } from '../src/rendering/html/svgDefinitions';
import type { Shape } from '../src/rendering/shapes';

const IMAGE_SIZE = 1024;
/** Android can mask an adaptive icon to the central 61% of its image. */
const ADAPTIVE_SCALE = 0.68;

const BACKGROUND: Shape = {
  kind: 'path',
  pathData: buildRectanglePath({ x: 0, y: 0, width: BRAND_MARK_SIZE, height: BRAND_MARK_SIZE }),
  fill: BRAND_BACKGROUND,
};

const SHAPES_BY_FILE_NAME: Record<string, Shape[]> = {
  'icon.png': [BACKGROUND, ...buildBrandSymbol(1)],
  'adaptive-icon.png': buildBrandSymbol(ADAPTIVE_SCALE),
  'monochrome-icon.png': [buildBrandSilhouette('#FFFFFF', ADAPTIVE_SCALE)],
  'splash-icon.png': buildBrandMarkShapes(),
};

function buildIconHtml(shapes: Shape[]): string {
  const definitions = createSvgDefinitions();
  const markup = buildShapesMarkup(shapes, definitions);
  const viewBox = `0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`;
  return `<body style="margin:0"><svg display="block" viewBox="${viewBox}">${definitions.getMarkup()}${markup}</svg></body>`;
}

async function writeIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
    for (const [fileName, shapes] of Object.entries(SHAPES_BY_FILE_NAME)) {
      await page.setContent(buildIconHtml(shapes));
      await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void writeIcons();
