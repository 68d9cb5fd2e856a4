import type { Box, Point, Size } from '../../domain/geometry';
import {
  buildBeadRingPath,
  buildBorderPath,
  buildBranchPath,
  buildCirclePath,
  buildFlowerPath,
  buildStemPath,
  copyToOppositeCorner,
  getPolarPoint,
  getStemTangent,
  insetPage,
  isLandscape,
  repeatPath,
  type Stem,
} from '../geometry';
import type { Ornament } from '../ornaments';
import type { Frame } from './frame';

const BOUQUET_CENTER: Point = { x: 48, y: 48 };
const FLOWERS = [
  { center: { x: 101, y: 37 }, radius: 21, degrees: 10 },
  { center: { x: 35, y: 99 }, radius: 18, degrees: 40 },
  { center: { x: 52, y: 51 }, radius: 34, degrees: -14 },
];
const BERRY_COUNT = 7;

function createStem(controlX: number, controlY: number, endX: number, endY: number): Stem {
  return { start: BOUQUET_CENTER, control: { x: controlX, y: controlY }, end: { x: endX, y: endY } };
}

function buildBerrySprig(stem: Stem): string {
  const berries = repeatPath(BERRY_COUNT, (index) => {
    const base = getStemTangent(stem, 1 - index * 0.055);
    const end = getPolarPoint(base, 7 + index, base.degrees + (index % 2 ? 44 : -40));
    const stalk = buildStemPath({ start: base, control: getPolarPoint(base, 4, base.degrees), end }, 1);
    return stalk + buildCirclePath(end, 2.5);
  });
  return buildStemPath(stem, 2) + berries;
}

function buildFoliage(): Ornament[] {
  const roundLeaves = { leafLength: 35, widthRatio: 0.42, spreadDegrees: 50 };
  const longLeaves = { leafLength: 38, widthRatio: 0.22, spreadDegrees: 30 };
  const eucalyptus =
    buildBranchPath(createStem(170, 6, 292, 34), { ...roundLeaves, pairCount: 8 }) +
    buildBranchPath(createStem(8, 150, 34, 250), { ...roundLeaves, pairCount: 7 }) +
    buildBranchPath(createStem(28, 30, 10, 12), { ...roundLeaves, pairCount: 2 });
  const olive =
    buildBranchPath(createStem(130, 66, 200, 48), { ...longLeaves, pairCount: 6 }) +
    buildBranchPath(createStem(68, 120, 50, 178), { ...longLeaves, pairCount: 5 }) +
    buildBranchPath(createStem(70, 14, 122, 6), { ...longLeaves, pairCount: 3 }) +
    buildBranchPath(createStem(14, 70, 6, 122), { ...longLeaves, pairCount: 3 });
  const berries =
    buildBerrySprig(createStem(170, 30, 258, 62)) +
    buildBerrySprig(createStem(34, 150, 62, 228)) +
    buildBerrySprig(createStem(130, 40, 186, 12)) +
    buildBerrySprig(createStem(40, 130, 12, 186));
  return [
    { pathData: eucalyptus, fill: 'leafLight' },
    { pathData: olive, fill: 'leafDark' },
    { pathData: berries, fill: 'metal' },
  ];
}

function buildFlowers(): Ornament[] {
  const buildPetals = (scale: number, rotation: number): string =>
    FLOWERS.map(({ center, radius, degrees }) =>
      buildFlowerPath(center, radius * scale, 6, degrees + rotation),
    ).join('');
  const stamens = FLOWERS.map(
    ({ center, radius }) =>
      buildCirclePath(center, radius * 0.12) + buildBeadRingPath(center, radius * 0.24, 9, radius * 0.04),
  );
  return [
    { pathData: buildPetals(1, 0), fill: 'secondary', stroke: 'secondaryLight', strokeWidth: 0.7 },
    { pathData: buildPetals(0.74, 30), fill: 'secondaryLight', stroke: 'secondary', strokeWidth: 0.6 },
    { pathData: buildPetals(0.46, 0), fill: 'secondaryLight', stroke: 'secondary', strokeWidth: 0.5 },
    { pathData: stamens.join(''), fill: 'metal' },
  ];
}

function buildOrnaments(page: Size): Ornament[] {
  const bouquet = [...buildFoliage(), ...buildFlowers()];
  return [
    { pathData: buildBorderPath(page, 34), stroke: 'metalGradient', strokeWidth: 1.4 },
    { pathData: buildBorderPath(page, 39), stroke: 'metal', strokeWidth: 0.4 },
    ...bouquet.map((ornament) => ({ ...ornament, pathData: copyToOppositeCorner(ornament.pathData, page) })),
  ];
}

function getSafeArea(page: Size): Box {
  return isLandscape(page) ? insetPage(page, 104, 84) : insetPage(page, 90, 100);
}

export const botanicalFrame: Frame = {
  name: 'botanical',
  defaultPaletteId: 'sage',
  buildOrnaments,
  getSafeArea,
};
