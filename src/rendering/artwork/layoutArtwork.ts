import type { AssetArtwork, InkArtwork, SealArtwork } from '../../domain/assets';
import { getContrastRatio, mixColors, WHITE } from '../../domain/colors';
import { containInBox, type Box } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { createMatrix } from '../geometry';
import type { SceneLayer, ShapeLayer, TextLine } from '../scene';
import type { Shape } from '../shapes';
import { drawRoundSealContent } from './roundSeal';
import { drawSealBorder } from './sealBorders';
import { SEAL_SIZE, type SealDrawing } from './sealCanvas';
import { drawSquareSealContent } from './squareSeal';

/** The WCAG minimum for graphics. */
const MIN_CONTRAST_RATIO = 3;
const LIGHTENED_CONTRAST_RATIO = 8;
const WHITE_FRACTIONS = [0.4, 0.55, 0.7, 0.85];
const MAX_CACHED_SEAL_COUNT = 30;

const sealDrawingCache = createBoundedCache<SealDrawing>(MAX_CACHED_SEAL_COUNT);

/** Returns a light tint of `color` if `color` would vanish on dark paper, and otherwise `color`. */
function getVisibleInkColor(color: string, paperColor: string): string {
  const isDarkPaper = getContrastRatio(paperColor, WHITE) >= MIN_CONTRAST_RATIO;
  if (!isDarkPaper || getContrastRatio(color, paperColor) >= MIN_CONTRAST_RATIO) return color;
  const tints = WHITE_FRACTIONS.map((fraction) => mixColors(color, WHITE, fraction));
  return tints.find((tint) => getContrastRatio(tint, paperColor) >= LIGHTENED_CONTRAST_RATIO) ?? WHITE;
}

function placeShapes(shapes: Shape[], { x, y }: Box, scale: number): ShapeLayer {
  return {
    kind: 'shapes',
    shapes: [{ kind: 'group', transform: createMatrix({ x, y, scale }), children: shapes }],
  };
}

function placeLine(line: TextLine, { x, y }: Box, scale: number): TextLine {
  const { box } = line;
  return {
    ...line,
    box: { x: x + box.x * scale, y: y + box.y * scale, width: box.width * scale, height: box.height * scale },
    fontSize: line.fontSize * scale,
    letterSpacing: line.letterSpacing * scale,
  };
}

function drawSeal(seal: SealArtwork): SealDrawing {
  const texts = seal.lines.map((line) => line.trim());
  const drawContent = seal.shape === 'round' ? drawRoundSealContent : drawSquareSealContent;
  const { shapes, lines } = drawContent(texts, seal.color);
  return { shapes: [drawSealBorder(seal), ...shapes], lines };
}

function layoutSeal(seal: SealArtwork, container: Box): SceneLayer[] {
  const box = containInBox({ width: SEAL_SIZE, height: SEAL_SIZE }, container);
  const scale = box.width / SEAL_SIZE;
  const { shapes, lines } = sealDrawingCache.getOrCreate(JSON.stringify(seal), () => drawSeal(seal));
  return [
    placeShapes(shapes, box, scale),
    { kind: 'text', fieldId: null, lines: lines.map((line) => placeLine(line, box, scale)) },
  ];
}

function layoutInk(ink: InkArtwork, container: Box): SceneLayer[] {
  const box = containInBox(ink, container);
  return [
    placeShapes([{ kind: 'path', pathData: ink.pathData, fill: ink.color }], box, box.width / ink.width),
  ];
}

/** Returns the layers of a seal, logo or signature, centred in `box` at its own aspect ratio. */
export function layoutArtwork(artwork: AssetArtwork, box: Box, paperColor: string): SceneLayer[] {
  if (artwork.kind === 'image') {
    return [{ kind: 'image', image: artwork.image, box: containInBox(artwork.image, box) }];
  }
  const color = getVisibleInkColor(artwork.color, paperColor);
  return artwork.kind === 'seal'
    ? layoutSeal({ ...artwork, color }, box)
    : layoutInk({ ...artwork, color }, box);
}
