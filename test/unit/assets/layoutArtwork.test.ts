import fc from 'fast-check';
import type { AssetArtwork, SealArtwork } from '../../../src/domain/assets';
import type { Point } from '../../../src/domain/geometry';
import { layoutArtwork } from '../../../src/rendering/artwork/layoutArtwork';
import { getBoxCenter } from '../../../src/rendering/geometry';
import type { TextLine } from '../../../src/rendering/scene';
import { measureText } from '../../../src/rendering/text/measureText';
import { buildImageArtwork, buildSeal } from '../../support/assetFactories';

const WHITE = '#FFFFFF';
const DARK_PAPER = '#14161F';
/** Centred on the origin, so that a coordinate is a distance from the centre of the seal. */
const BOX = { x: -100, y: -100, width: 200, height: 200 };
const INK: AssetArtwork = {
  kind: 'ink',
  pathData: 'M0 0L400 100Z',
  color: '#1A1A1A',
  width: 400,
  height: 100,
};

function layoutSealLines(overrides: Partial<SealArtwork>, paperColor = WHITE): TextLine[] {
  return layoutArtwork(buildSeal(overrides), BOX, paperColor).flatMap((layer) =>
    layer.kind === 'text' ? layer.lines : [],
  );
}

function readLeftToRight(lines: TextLine[]): string {
  return [...lines]
    .sort((first, second) => first.box.x - second.box.x)
    .map(({ text }) => text)
    .join('');
}

function readRows(lines: TextLine[]): string[] {
  return [...new Set(lines.map(({ box }) => box.y))].map((y) =>
    readLeftToRight(lines.filter(({ box }) => box.y === y)),
  );
}

function getTextCorners({ text, faceId, fontSize, box, rotation = 0 }: TextLine): Point[] {
  const center = getBoxCenter(box);
  const halfWidth = (measureText(text, faceId) * fontSize) / 2;
  const [cosine, sine] = [Math.cos((rotation * Math.PI) / 180), Math.sin((rotation * Math.PI) / 180)];
  return [-halfWidth, halfWidth].flatMap((x) =>
    [-fontSize / 2, fontSize / 2].map((y) => ({
      x: center.x + x * cosine - y * sine,
      y: center.y + x * sine + y * cosine,
    })),
  );
}

test('an image keeps its aspect ratio, centred in the box', () => {
  expect(layoutArtwork(buildImageArtwork('images/logo.png'), BOX, WHITE)).toMatchObject([
    { kind: 'image', box: { x: -100, y: -50, width: 200, height: 100 } },
  ]);
});

test('ink is scaled equally on both axes', () => {
  expect(layoutArtwork(INK, BOX, WHITE)).toMatchObject([
    { shapes: [{ transform: [0.5, 0, -0, 0.5, -100, -25] }] },
  ]);
});

test.each([
  [WHITE, '#1A1A1A'],
  [DARK_PAPER, '#BABABA'],
])('black ink on paper %s is drawn in %s', (paperColor, fill) => {
  expect(layoutArtwork(INK, BOX, paperColor)).toMatchObject([{ shapes: [{ children: [{ fill }] }] }]);
});

test('a gold seal keeps its colour on dark paper', () => {
  expect(layoutSealLines({ color: '#A67C2B' }, DARK_PAPER)[0].color).toBe('#A67C2B');
});

describe('a round seal', () => {
  test.each([
    ['top', ['ABBA', '', ''], [-1, -1, 1, 1]],
    ['bottom', ['', '', 'ABBA'], [1, 1, -1, -1]],
  ])('rotates each letter along the %s arc', (_, lines, expectedSigns) => {
    expect(layoutSealLines({ lines }).map(({ rotation = 0 }) => Math.sign(rotation))).toEqual(expectedSigns);
  });

  test('sets the bottom arc from left to right', () => {
    expect(readLeftToRight(layoutSealLines({ lines: ['', '', 'CLUB'] }))).toBe('CLUB');
  });

  test('sets a Hebrew arc from right to left', () => {
    expect([...readLeftToRight(layoutSealLines({ lines: ['\u05d0\u05d1\u05d2'] }))]).toEqual([
      '\u05d2',
      '\u05d1',
      '\u05d0',
    ]);
  });

  test('keeps a combining mark with its letter', () => {
    expect(layoutSealLines({ lines: ['E\u0301L'] }).map(({ text }) => text)).toEqual(['E\u0301', 'L']);
  });

  test.each(['مدرسة', 'โรงเรียน', 'विद्यालय', 'כיתה5'])('sets %s as a straight line', (text) => {
    expect(layoutSealLines({ lines: [text, '2027', 'CLUB'] }).map((line) => line.text)).toEqual([
      text,
      '2027',
      'CLUB',
    ]);
  });
});

describe('a square seal', () => {
  test.each([
    [['山田太郎'], ['山田', '太郎']],
    [['한빛학원장인'], ['한빛학', '원장인']],
    [
      ['한빛 초등학교', '교장인'],
      ['한빛초', '등학교', '교장인'],
    ],
    [
      ['林', '一郎'],
      ['林', '一郎'],
    ],
  ])('sets %j as the grid %j', (lines, expectedRows) => {
    expect(readRows(layoutSealLines({ shape: 'square', lines }))).toEqual(expectedRows);
  });

  test('wraps between words, never inside one', () => {
    expect(readRows(layoutSealLines({ shape: 'square', lines: ['NORTHGATE COLLEGE'] }))).toEqual([
      'NORTHGATE',
      'COLLEGE',
    ]);
  });
});

describe('for any 1 to 3 lines of up to 20 characters', () => {
  const ALPHABETS = [
    'WM',
    'AWil 7.',
    'ЖЩШа ',
    '한빛학교 ',
    '北京市学',
    'مدرسة ',
    'โรงเรียน',
    'ביתספר ',
    'W学م😀 ',
  ];
  const lineArbitrary = fc.oneof(
    ...ALPHABETS.map((alphabet) =>
      fc.string({ unit: fc.constantFrom(...alphabet), maxLength: 20, size: 'max' }),
    ),
  );

  function assertProperty(checkLines: (lines: string[]) => void): void {
    fc.assert(fc.property(fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }), checkLines), {
      seed: 20270109,
      numRuns: 300,
    });
  }

  function sortCharacters(texts: string[]): string {
    return [...texts.join('').replace(/\s/g, '')].sort().join('');
  }

  test.each(['round', 'square'] as const)('a %s seal draws every character once', (shape) => {
    assertProperty((lines) => {
      expect(sortCharacters(layoutSealLines({ shape, lines }).map(({ text }) => text))).toBe(
        sortCharacters(lines),
      );
    });
  });

  test('the text of a round seal stays inside its border', () => {
    assertProperty((lines) => {
      const corners = layoutSealLines({ lines }).flatMap(getTextCorners);
      expect(Math.max(...corners.map(({ x, y }) => Math.hypot(x, y)))).toBeLessThan(89);
    });
  });

  test('the text of a square seal stays inside its border', () => {
    assertProperty((lines) => {
      const corners = layoutSealLines({ shape: 'square', lines }).flatMap(getTextCorners);
      expect(Math.max(...corners.flatMap(({ x, y }) => [Math.abs(x), Math.abs(y)]))).toBeLessThan(84);
    });
  });
});
