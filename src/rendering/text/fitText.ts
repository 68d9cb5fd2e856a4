import type { Size } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { analyzeText, type TextAnalysis } from './analyzeText';
import { getOpticalScale } from './resolveFace';
import { getLineWidth, joinSegments, segmentParagraph } from './segments';
import type { FittedText, TextStyle } from './textStyle';
import { wrapLines, type WrappedLines } from './wrapLines';

const MAX_CACHE_ENTRY_COUNT = 500;
/** In points. Keeps the font size positive when a box has no area. */
const MIN_SPACE_LENGTH = 1;
/** In points. Keeps floating-point error from shrinking text in a space of exactly its own size. */
const SPACE_TOLERANCE = 1e-9;
const ZERO_WIDTH_SPACE = /\u200b/g;

const fittedTextCache = createBoundedCache<FittedText>(MAX_CACHE_ENTRY_COUNT);

/** Adjusts `style` to the face and the script of the text. */
function adaptStyle(style: TextStyle, { font, minLineHeight }: TextAnalysis): TextStyle {
  const opticalScale = getOpticalScale(style.fontId, font.faceId);
  return {
    ...style,
    fontSize: style.fontSize * opticalScale,
    minFontSize: Math.min(style.minFontSize, style.fontSize) * opticalScale,
    lineHeight: Math.max(style.lineHeight, minLineHeight),
    letterSpacing: font.letterSpacing,
  };
}

function breakIntoLines({ font, paragraphs }: TextAnalysis, style: TextStyle, space: Size): WrappedLines {
  const lines = paragraphs.map((paragraph) => [paragraph]);
  const fontSizeForWidth = space.width / Math.max(0, ...lines.map(getLineWidth));
  const fontSizeForHeight = space.height / (lines.length * style.lineHeight);
  const unwrapped = { lines, fontSize: Math.min(style.fontSize, fontSizeForWidth, fontSizeForHeight) };
  const wrapBelowFontSize = style.flow === 'heading' ? style.minFontSize : style.fontSize;
  if (fontSizeForWidth >= wrapBelowFontSize) return unwrapped;

  const maxWordWidth = space.width / style.minFontSize;
  const segmentedParagraphs = paragraphs.map(({ text }) => segmentParagraph(text, font, maxWordWidth));
  return wrapLines(segmentedParagraphs, style, space, unwrapped.fontSize) ?? unwrapped;
}

function computeFittedText(text: string, requestedStyle: TextStyle, space: Size): FittedText {
  const analysis = analyzeText(text, requestedStyle);
  const style = adaptStyle(requestedStyle, analysis);
  const { lines, fontSize } = breakIntoLines(analysis, style, {
    width: Math.max(space.width, MIN_SPACE_LENGTH) + SPACE_TOLERANCE,
    height: Math.max(space.height, MIN_SPACE_LENGTH) + SPACE_TOLERANCE,
  });
  return {
    lines: lines.map((line) => joinSegments(line).replace(ZERO_WIDTH_SPACE, '').trim()),
    faceId: analysis.font.faceId,
    direction: analysis.direction,
    fontSize,
    lineHeight: style.lineHeight * fontSize,
    letterSpacing: style.letterSpacing * fontSize,
    width: Math.max(0, ...lines.map(getLineWidth)) * fontSize,
    height: lines.length * style.lineHeight * fontSize,
    isOverflowing: fontSize < style.minFontSize,
  };
}

/**
 * Chooses the face, font size and line breaks with which all of `text` fits `space`. Empty text has no lines.
 * `space.height` may be Infinity. Results are cached, so callers must not mutate them.
 */
export function fitText(text: string, style: TextStyle, space: Size): FittedText {
  const { fontId, fontSize, minFontSize, flow, lineHeight, letterSpacing } = style;
  const key = [
    fontId,
    fontSize,
    minFontSize,
    flow,
    lineHeight,
    letterSpacing,
    space.width,
    space.height,
    text,
  ].join();
  return fittedTextCache.getOrCreate(key, () => computeFittedText(text, style, space));
}
