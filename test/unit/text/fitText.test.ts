import { fitText } from '../../../src/rendering/text/fitText';
import { buildTextStyle } from '../../support/sceneFactories';

const HEADING = buildTextStyle();
const PARAGRAPH = buildTextStyle({ flow: 'paragraph', fontSize: 20, minFontSize: 10 });
const LARGE_SPACE = { width: 2000, height: 2000 };

function wrapParagraph(text: string, width: number): string[] {
  return fitText(text, PARAGRAPH, { width, height: Infinity }).lines;
}

describe('font size', () => {
  test('text that fits keeps the preferred size', () => {
    expect(fitText('Amara Okafor', HEADING, LARGE_SPACE)).toMatchObject({
      lines: ['Amara Okafor'],
      fontSize: 40,
      height: 50,
      isOverflowing: false,
    });
  });

  test('text keeps its size in a space of exactly its own size', () => {
    const { width, height } = fitText('Amara Okafor', HEADING, LARGE_SPACE);

    expect(fitText('Amara Okafor', HEADING, { width, height }).fontSize).toBe(40);
  });

  test('a heading shrinks before it wraps', () => {
    const fitted = fitText('Amara Okafor', HEADING, { width: 200, height: 500 });

    expect(fitted.lines).toEqual(['Amara Okafor']);
    expect(fitted.width).toBeCloseTo(200);
  });

  test('a heading wraps instead of shrinking below minFontSize', () => {
    expect(fitText('Amara Okafor', HEADING, { width: 120, height: 500 })).toMatchObject({
      lines: ['Amara', 'Okafor'],
      isOverflowing: false,
    });
  });

  test('a paragraph wraps before it shrinks', () => {
    expect(fitText('for a year of steady work', PARAGRAPH, { width: 200, height: 500 })).toMatchObject({
      lines: ['for a year of', 'steady work'],
      fontSize: 20,
    });
  });

  test('a paragraph shrinks when its lines exceed the height', () => {
    const fitted = fitText('for a year of steady work', PARAGRAPH, { width: 150, height: 40 });

    expect(fitted.fontSize).toBeCloseTo(16, 1);
  });

  test('text that fits only below minFontSize is whole and overflowing', () => {
    const fitted = fitText('W'.repeat(80), HEADING, { width: 200, height: 50 });

    expect(fitted.lines.join('')).toBe('W'.repeat(80));
    expect(fitted.isOverflowing).toBe(true);
  });

  test('a preferred size below minFontSize is not an overflow', () => {
    expect(fitText('Amara', buildTextStyle({ fontSize: 8 }), LARGE_SPACE).isOverflowing).toBe(false);
  });

  test('a space without area gives a positive font size', () => {
    expect(fitText('Amara', HEADING, { width: 0, height: -5 }).fontSize).toBeGreaterThan(0);
  });

  test.each([
    ['Amara', 40],
    ['محمد', 32],
    ['김민준', 28],
  ])('%s in the 40 pt script font has the optical size %d', (text, expectedFontSize) => {
    expect(fitText(text, buildTextStyle({ fontId: 'greatVibes' }), LARGE_SPACE).fontSize).toBe(
      expectedFontSize,
    );
  });
});

describe('line breaks', () => {
  test('blank text has no lines', () => {
    expect(fitText(' \n ', PARAGRAPH, LARGE_SPACE)).toMatchObject({ lines: [], width: 0, height: 0 });
  });

  test('explicit breaks and blank lines are kept', () => {
    expect(wrapParagraph('one\r\n\r\ntwo\nthree', 500)).toEqual(['one', '', 'two', 'three']);
  });

  test('spaces inside a line are kept', () => {
    expect(wrapParagraph('상   장', 500)).toEqual(['상   장']);
  });

  test('lines have balanced widths', () => {
    expect(wrapParagraph('one one one one one one one one', 250)).toEqual([
      'one one one one',
      'one one one one',
    ]);
  });

  test('the last line has more than one word', () => {
    expect(wrapParagraph('Certificate of Achievement', 220)).toEqual(['Certificate', 'of Achievement']);
  });

  test('a word wider than the line is split evenly', () => {
    expect(fitText('W'.repeat(80), HEADING, { width: 1000, height: 100 }).lines).toEqual([
      'W'.repeat(40),
      'W'.repeat(40),
    ]);
  });

  test('a long word shrinks instead of being split', () => {
    expect(wrapParagraph('Teilnahmebescheinigung', 150)).toEqual(['Teilnahmebescheinigung']);
  });

  test('a grapheme is never split', () => {
    expect(wrapParagraph('क्ष्मीक्ष्मीक्ष्मी', 30)).toEqual(['क्ष्मी', 'क्ष्मी', 'क्ष्मी']);
  });

  test('Korean breaks at spaces', () => {
    expect(wrapParagraph('성적을 거두었으므로', 130)).toEqual(['성적을', '거두었으므로']);
  });

  test('Japanese breaks between characters, but not before punctuation', () => {
    expect(wrapParagraph('成績優秀、表彰状', 110)).toEqual(['成績優秀、', '表彰状']);
  });

  test('Thai breaks at a zero-width space, which is not drawn', () => {
    expect(wrapParagraph('ขอมอบ\u200bเกียรติบัตร', 110)).toEqual(['ขอมอบ', 'เกียรติบัตร']);
  });

  test('a Thai run that must be split keeps its vowels with their consonants', () => {
    expect(wrapParagraph('เขาเขาเขา', 25)).toEqual(['เขา', 'เขา', 'เขา']);
  });
});

describe('scripts', () => {
  test.each([
    ['AWARD', 4],
    ['상장', 4],
    ['شهادة', 0],
    ['प्रमाणपत्र', 0],
    ['เกียรติบัตร', 0],
  ])('%s has the letter spacing %d', (text, expectedSpacing) => {
    expect(fitText(text, buildTextStyle({ letterSpacing: 0.1 }), LARGE_SPACE).letterSpacing).toBe(
      expectedSpacing,
    );
  });

  test.each([
    ['2027 محمد', 'rtl'],
    ['נועה Cohen', 'rtl'],
    ['Ali علي', 'ltr'],
    ['2027', 'ltr'],
  ])('%s has the direction %s', (text, expectedDirection) => {
    expect(fitText(text, HEADING, LARGE_SPACE).direction).toBe(expectedDirection);
  });

  test.each([
    ['Nguyễn', 52],
    ['น้ำทิพย์', 58],
  ])('the stacked marks of %s raise the line height to %d', (text, expectedHeight) => {
    expect(fitText(text, HEADING, LARGE_SPACE).lineHeight).toBe(expectedHeight);
  });

  test('pasted control characters and rare spaces do not change the face', () => {
    expect(fitText('Jean\u2011Luc\tRene\u0301\u0007\u202f!', HEADING, LARGE_SPACE)).toMatchObject({
      lines: ['Jean-Luc René\u00a0!'],
      faceId: 'lora',
    });
  });
});
