import { FRAME_ID, PAPERS } from '../../../src/domain/designOptions';
import { getPageSize } from '../../../src/domain/geometry';
import { FRAMES, getFrameShapes } from '../../../src/rendering/frames';

describe.each(Object.entries(FRAME_ID))('the %s frame', (name, frameId) => {
  test('is registered under its id', () => {
    expect(FRAMES[frameId].name).toBe(name);
  });

  test.each(PAPERS)('has a safe area of at least 560 by 400 pt on landscape %s', (paper) => {
    const { width, height } = FRAMES[frameId].getSafeArea(getPageSize(paper, 'landscape'));

    expect(width).toBeGreaterThanOrEqual(560);
    expect(height).toBeGreaterThanOrEqual(400);
  });

  test.each(PAPERS)('has a safe area of at least 400 by 590 pt on portrait %s', (paper) => {
    const { width, height } = FRAMES[frameId].getSafeArea(getPageSize(paper, 'portrait'));

    expect(width).toBeGreaterThanOrEqual(400);
    expect(height).toBeGreaterThanOrEqual(590);
  });

  test('has fewer than 30 shapes', () => {
    expect(getFrameShapes(frameId, getPageSize('a4', 'landscape'), 'navy').length).toBeLessThan(30);
  });
});

test('getFrameShapes returns the same array for equal arguments', () => {
  const shapes = getFrameShapes(FRAME_ID.wave, getPageSize('a4', 'portrait'), 'teal');

  expect(getFrameShapes(FRAME_ID.wave, getPageSize('a4', 'portrait'), 'teal')).toBe(shapes);
});

test('getFrameShapes builds the geometry once for all palettes', () => {
  const buildOrnaments = jest.spyOn(FRAMES[FRAME_ID.laurel], 'buildOrnaments');

  getFrameShapes(FRAME_ID.laurel, getPageSize('letter', 'portrait'), 'forest');
  getFrameShapes(FRAME_ID.laurel, getPageSize('letter', 'portrait'), 'onyx');

  expect(buildOrnaments).toHaveBeenCalledTimes(1);
});
