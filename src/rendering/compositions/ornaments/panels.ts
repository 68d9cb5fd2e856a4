import { mixColors } from '../../../domain/colors';
import type { Box } from '../../../domain/geometry';
import { buildPolygonPath, buildRectanglePath, mirrorHorizontally } from '../../geometry';
import type { Palette } from '../../palette';
import type { Shape } from '../../shapes';

const KEYLINE_INSET = 5;
const KEYLINE_WIDTH = 0.9;
/** The part of the width of a banner that each tail takes. */
export const BANNER_TAIL_FRACTION = 0.075;
/** The depth of the notch, as a part of the width of a pennant. */
const PENNANT_NOTCH_FRACTION = 0.14;

export function getPanelMetal({ metal }: Palette): string {
  return mixColors(metal, '#FFF8E0', 0.55);
}

export function getPanelShade({ primary }: Palette, darkness: number): string {
  return mixColors(primary, '#000000', darkness);
}

function insetBox({ x, y, width, height }: Box, insetX: number, insetY: number = insetX): Box {
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** A solid outline with a fine metal line inside its edge. */
function buildKeylinedPanel(box: Box, buildPath: (box: Box) => string, palette: Palette): Shape[] {
  const stroke = getPanelMetal(palette);
  return [
    { kind: 'path', pathData: buildPath(box), fill: palette.primary },
    { kind: 'path', pathData: buildPath(insetBox(box, KEYLINE_INSET)), stroke, strokeWidth: KEYLINE_WIDTH },
  ];
}

/** A ribbon whose folded tails hang a little below `box`. */
export function buildBanner(box: Box, palette: Palette): Shape[] {
  const tailWidth = box.width * BANNER_TAIL_FRACTION;
  const drop = tailWidth / 4;
  const front = insetBox(box, tailWidth, 0);
  const bottom = box.y + box.height;
  const foldX = front.x + tailWidth * 0.6;
  const axisX = box.x + box.width / 2;
  const tail = buildPolygonPath([
    { x: box.x, y: box.y + drop },
    { x: foldX, y: box.y + drop },
    { x: foldX, y: bottom + drop },
    { x: box.x, y: bottom + drop },
    { x: box.x + tailWidth * 0.45, y: box.y + drop + box.height / 2 },
  ]);
  const fold = buildPolygonPath([
    { x: front.x, y: bottom },
    { x: foldX, y: bottom },
    { x: foldX, y: bottom + drop },
  ]);
  return [
    { kind: 'path', pathData: mirrorHorizontally(tail, axisX), fill: getPanelShade(palette, 0.2) },
    { kind: 'path', pathData: mirrorHorizontally(fold, axisX), fill: getPanelShade(palette, 0.5) },
    ...buildKeylinedPanel(front, buildRectanglePath, palette),
  ];
}

function buildPennantPath({ x, y, width, height }: Box): string {
  return buildPolygonPath([
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x: x + width / 2, y: y + height - width * PENNANT_NOTCH_FRACTION },
    { x, y: y + height },
  ]);
}

export function extendToPageTop(box: Box): Box {
  return { ...box, y: 0, height: box.y + box.height };
}

/** The top of the keyline lies above `box`, which starts at the top edge of the page. */
export function buildPennant(box: Box, palette: Palette): Shape[] {
  const bleed = 2 * KEYLINE_INSET;
  return buildKeylinedPanel(
    { ...box, y: box.y - bleed, height: box.height + bleed },
    buildPennantPath,
    palette,
  );
}
