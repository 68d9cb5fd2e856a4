import type { Box } from '../../../domain/geometry';
import {
  buildBranchPath,
  buildCirclePath,
  buildDiamondPath,
  buildPolygonPath,
  buildRectanglePath,
  createMatrix,
  getBoxCenter,
  mirrorHorizontally,
  ORIGIN,
} from '../../geometry';
import type { Palette } from '../../palette';
import type { Shape } from '../../shapes';

const RULE_THICKNESS = 0.8;
const TAPERED_RULE_THICKNESS = 1.4;

export const FLOURISH_SIZE = { width: 200, height: 18 };
const FLOURISH_STEM = { start: { x: 11, y: 0 }, control: { x: 50, y: 0 }, end: { x: 88, y: 0 } };
const FLOURISH_PATH =
  mirrorHorizontally(buildBranchPath(FLOURISH_STEM, { pairCount: 7, leafLength: 14 }), 0) +
  buildDiamondPath(ORIGIN, 4.5);

export function buildRule(box: Box, { metal }: Palette): Shape[] {
  const y = box.y + (box.height - RULE_THICKNESS) / 2;
  return [{ kind: 'path', pathData: buildRectanglePath({ ...box, y, height: RULE_THICKNESS }), fill: metal }];
}

/** Fills its box. */
export function buildBar(box: Box, { metal }: Palette): Shape[] {
  return [{ kind: 'path', pathData: buildRectanglePath(box), fill: metal }];
}

/** Returns two rules that start with a dot at `innerOffset` from the centre of `box`, and taper to its sides. */
export function buildTaperedRulesPath(box: Box, innerOffset: number): string {
  const { x, y } = getBoxCenter(box);
  const buildSide = (sign: number): string =>
    buildCirclePath({ x: x + sign * innerOffset, y }, 1.5) +
    buildPolygonPath([
      { x: x + sign * (innerOffset + 5), y: y - TAPERED_RULE_THICKNESS / 2 },
      { x: x + (sign * box.width) / 2, y },
      { x: x + sign * (innerOffset + 5), y: y + TAPERED_RULE_THICKNESS / 2 },
    ]);
  return buildSide(-1) + buildSide(1);
}

export function buildDiamondRule(box: Box, { metal }: Palette): Shape[] {
  const pathData =
    buildDiamondPath(getBoxCenter(box), box.height * 0.45) + buildTaperedRulesPath(box, box.height);
  return [{ kind: 'path', pathData, fill: metal }];
}

/** Two laurel sprigs that grow from a diamond. */
export function buildFlourish(box: Box, { metal }: Palette): Shape[] {
  const transform = createMatrix({ ...getBoxCenter(box), scale: box.width / FLOURISH_SIZE.width });
  return [{ kind: 'group', transform, children: [{ kind: 'path', pathData: FLOURISH_PATH, fill: metal }] }];
}
