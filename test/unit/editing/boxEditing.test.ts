import fc from 'fast-check';
import { moveBox, resizeFromCenter, resizeFromCorner, snapBox } from '../../../src/domain/boxEditing';

const BOX = { x: 0.25, y: 0.25, width: 0.25, height: 0.125 };
const LIMITS = { minSize: { width: 0.0625, height: 0.0625 }, isAspectLocked: false };
const CENTER = [{ x: 0.5, y: 0.5 }];

test('moveBox stops at the edges of the container', () => {
  expect(moveBox(BOX, { x: 2, y: -2 })).toEqual({ ...BOX, x: 0.75, y: 0 });
});

test('snapBox centres only the axis that is within the tolerance', () => {
  expect(snapBox(BOX, CENTER, { x: 0.125, y: 0.125 })).toEqual({ ...BOX, x: 0.375 });
});

test('resizeFromCorner keeps the opposite corner', () => {
  expect(resizeFromCorner(BOX, { x: -1, y: -1 }, { x: -0.125, y: -0.125 }, LIMITS)).toEqual({
    x: 0.125,
    y: 0.125,
    width: 0.375,
    height: 0.25,
  });
});

test('resizeFromCorner stops at the minimum size', () => {
  expect(resizeFromCorner(BOX, { x: 1, y: 1 }, { x: -1, y: -1 }, LIMITS)).toEqual({
    x: 0.25,
    y: 0.25,
    width: 0.0625,
    height: 0.0625,
  });
});

test('resizeFromCorner keeps a locked aspect ratio at the edge of the container', () => {
  const box = resizeFromCorner(BOX, { x: 1, y: 1 }, { x: 2, y: 0 }, { ...LIMITS, isAspectLocked: true });

  expect(box).toEqual({ x: 0.25, y: 0.25, width: 0.75, height: 0.375 });
});

test('resizeFromCenter keeps the centre', () => {
  expect(resizeFromCenter(BOX, { x: 0.25, y: 0 }, LIMITS)).toEqual({ ...BOX, x: 0.125, width: 0.5 });
});

test('no corner drag takes a box out of its container', () => {
  const sign = fc.constantFrom(-1 as const, 1 as const);
  const distance = fc.double({ min: -3, max: 3, noNaN: true });
  const property = fc.property(
    fc.record({ x: sign, y: sign }),
    fc.record({ x: distance, y: distance }),
    fc.boolean(),
    (corner, offset, isAspectLocked) => {
      const { x, y, width, height } = resizeFromCorner(BOX, corner, offset, { ...LIMITS, isAspectLocked });

      expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-1e-9);
    },
  );

  fc.assert(property, { seed: 1 });
});
