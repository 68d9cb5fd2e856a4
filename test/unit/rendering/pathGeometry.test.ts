import {
  buildSymmetricPath,
  createMatrix,
  mirrorToCorners,
  repeatOnEdges,
  repeatRadially,
  transformPath,
} from '../../../src/rendering/geometry';

const PAGE = { width: 100, height: 60 };

test('transformPath scales and rotates before it translates', () => {
  const matrix = createMatrix({ x: 10, y: 20, degrees: 90, scale: 2 });

  expect(transformPath('M0 0L5 0Q5 -1.5 0 1Z', matrix)).toBe('M10 20L10 30Q13 30 8 20Z');
});

test('transformPath rounds coordinates to one decimal', () => {
  expect(transformPath('M1 2', createMatrix({ x: 0, y: 0, scale: 1 / 3 }))).toBe('M0.3 0.7');
});

test('transformPath rejects a command whose arguments are not absolute points', () => {
  expect(() => transformPath('M0 0H5', createMatrix({ x: 1, y: 1 }))).toThrow('received "H"');
});

test('mirrorToCorners copies a path to all four corners', () => {
  expect(mirrorToCorners('M5 8', PAGE)).toBe('M5 8M95 8M5 52M95 52');
});

test('repeatOnEdges draws each edge clockwise at its own length', () => {
  expect(repeatOnEdges(PAGE, 10, (length) => `M0 0L${length} 0`)).toBe(
    'M10 10L90 10M90 10L90 50M90 50L10 50M10 50L10 10',
  );
});

test('repeatRadially rotates copies in equal steps', () => {
  expect(repeatRadially('M10 0', 4)).toBe('M10 0M0 10M-10 0M0 -10');
});

test('buildSymmetricPath closes a half with its reversed mirror image', () => {
  expect(buildSymmetricPath('M0 0C1 2 3 4 5 6L0 9')).toBe('M0 0C1 2 3 4 5 6L0 9L0 9L-5 6C-3 4 -1 2 0 0Z');
});
