import { createBoundedCache } from '../boundedCache';
import { splitAtLineBreaks, splitLongWord } from './breakOpportunities';
import type { FaceId } from './faces';
import { measureOverhangs, measureText } from './measureText';

/** Text that stays on one line. Widths are in em. */
export interface Segment {
  text: string;
  /** The width when another segment follows on the line, trailing spaces included. */
  advance: number;
  /** The additional width at the start of a line. */
  startOverhang: number;
  /** The width at the end of a line: without trailing spaces, with the overhang of the last letter. */
  endWidth: number;
}

export interface SegmentFont {
  faceId: FaceId;
  /** In em. */
  letterSpacing: number;
}

/** Allows for positive kerning and contextual glyphs, which the advance tables do not hold. */
const WIDTH_SAFETY_FACTOR = 1.03;

/** Binding two last words that are a larger share of their paragraph would leave the first line too short. */
const MAX_LAST_WORDS_FRACTION = 0.65;
/** Two words, one of them hyphenated. More segments after the last space are CJK characters, not a word. */
const MAX_LAST_WORDS_SEGMENT_COUNT = 3;

const MAX_CACHE_ENTRY_COUNT = 100;

const wordCache = createBoundedCache<Segment[]>(MAX_CACHE_ENTRY_COUNT);

function measureAdvance(text: string, { faceId, letterSpacing }: SegmentFont): number {
  return measureText(text, faceId) * WIDTH_SAFETY_FACTOR + text.length * letterSpacing;
}

export function measureSegment(text: string, font: SegmentFont): Segment {
  const visibleText = text.trimEnd();
  const visibleWidth = measureAdvance(visibleText, font);
  const spaceWidth = visibleText === text ? 0 : measureAdvance(text.slice(visibleText.length), font);
  const { left, right } = measureOverhangs(visibleText, font.faceId);
  return { text, advance: visibleWidth + spaceWidth, startOverhang: left, endWidth: visibleWidth + right };
}

/** Returns the width in em of a line of one or more segments. */
export function getLineWidth(line: Segment[]): number {
  const lastIndex = line.length - 1;
  let width = line[0].startOverhang;
  for (let index = 0; index < lastIndex; index += 1) width += line[index].advance;
  return width + line[lastIndex].endWidth;
}

export function joinSegments(segments: Segment[]): string {
  return segments.map(({ text }) => text).join('');
}

/** Makes the last two words one segment, so that the last line never holds a single word. */
function bindLastWords(segments: Segment[], font: SegmentFont, maxWidth: number): Segment[] {
  const startIndex = segments.findLastIndex(({ text }) => text.endsWith(' '));
  if (startIndex < 1 || segments.length - startIndex > MAX_LAST_WORDS_SEGMENT_COUNT) return segments;
  const lastWords = measureSegment(joinSegments(segments.slice(startIndex)), font);
  const widthLimit = Math.min(maxWidth, getLineWidth(segments) * MAX_LAST_WORDS_FRACTION);
  return getLineWidth([lastWords]) <= widthLimit ? [...segments.slice(0, startIndex), lastWords] : segments;
}

function measureWords(paragraph: string, font: SegmentFont): Segment[] {
  return wordCache.getOrCreate(`${font.faceId} ${font.letterSpacing} ${paragraph}`, () =>
    splitAtLineBreaks(paragraph).map((word) => measureSegment(word, font)),
  );
}

/** Returns one or more segments. Only a word wider than `maxWidth` (in em) is split. */
export function segmentParagraph(paragraph: string, font: SegmentFont, maxWidth: number): Segment[] {
  if (paragraph === '') return [measureSegment('', font)];
  const segments = measureWords(paragraph, font).flatMap((word) =>
    getLineWidth([word]) <= maxWidth
      ? word
      : splitLongWord(word.text).map((part) => measureSegment(part, font)),
  );
  return bindLastWords(segments, font, maxWidth);
}
