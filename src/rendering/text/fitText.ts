import type { Size } from '../../domain/geometry';
import { createBoundedCache } from '../boundedCache';
import { isSystemFace, type FaceId } from './faces';
import { normalizeText } from './normalizeText';
import { resolveFace } from './resolveFace';
import { getMinLineHeight, getTextDirection, isJoiningScript } from './scripts';
import { getLineWidth, joinSegments, measureSegment, segmentParagraph } from './segments';
import type { FittedText, TextStyle } from './textStyle';
import { wrapLines, type WrappedLines } from './wrapLines';

const MAX_CACHE_ENTRY_COUNT = 500;
/** In points. Keeps the font size positive when a box has no area. */
const MIN_SPACE_LENGTH = 1;
/** In points. Keeps floating-point error from shrinking text in a space of exactly its own size. */
const SPACE_TOLERANCE = 1e-9;
const ZERO_WIDTH_SPACE = /\u200b/g;

// The letters of Great Vibes are small for their em, so a fallback face looks much larger at the same size.
const SCRIPT_FONT_TO_BUNDLED_SCALE = 0.8;
const SCRIPT_FONT_TO_SYSTEM_SCALE = 0.7;

const fittedTextCache = createBoundedCache<FittedText>(MAX_CACHE_ENTRY_COUNT);

function getOpticalScale({ fontId }: TextStyle, faceId: FaceId): number {
  if (fontId !== 'greatVibes' || faceId === fontId) return 1;
  return isSystemFace(faceId) ? SCRIPT_FONT_TO_SYSTEM_SCALE : SCRIPT_FONT_TO_BUNDLED_SCALE;
}

/** Adjusts `style` to the face and the script of `text`. */
function adaptStyle(style: TextStyle, text: string, faceId: FaceId): TextStyle {
  const opticalScale = getOpticalScale(style, faceId);
  return {
    ...style,
    fontSize: style.fontSize * opticalScale,
    minFontSize: Math.min(style.minFontSize, style.fontSize) * opticalScale,
    lineHeight: Math.max(style.lineHeight, getMinLineHeight(text)),
    letterSpacing: isJoiningScript(text) ? 0 : style.letterSpacing,
  };
}

function breakIntoLines(text: string, faceId: FaceId, style: TextStyle, space: Size): WrappedLines {
  const font = { faceId, letterSpacing: style.letterSpacing };
  const paragraphs = text === '' ? [] : text.split('\n').map((paragraph) => paragraph.trim());

  const lines = paragraphs.map((paragraph) => [measureSegment(paragraph, font)]);
  const fontSizeForWidth = space.width / Math.max(0, ...lines.map(getLineWidth));
  const fontSizeForHeight = space.height / (lines.length * style.lineHeight);
  const unwrapped = { lines, fontSize: Math.min(style.fontSize, fontSizeForWidth, fontSizeForHeight) };
  const wrapBelowFontSize = style.flow === 'heading' ? style.minFontSize : style.fontSize;
  if (fontSizeForWidth >= wrapBelowFontSize) return unwrapped;

  const maxWordWidth = space.width / style.minFontSize;
  const segmentedParagraphs = paragraphs.map((paragraph) => segmentParagraph(paragraph, font, maxWordWidth));
  return wrapLines(segmentedParagraphs, style, space, unwrapped.fontSize) ?? unwrapped;
}

function computeFittedText(text: string, requestedStyle: TextStyle, space: Size): FittedText {
  const faceId = resolveFace(text, requestedStyle.fontId);
  const style = adaptStyle(requestedStyle, text, faceId);
  const { lines, fontSize } = breakIntoLines(text, faceId, style, {
    width: Math.max(space.width, MIN_SPACE_LENGTH) + SPACE_TOLERANCE,
    height: Math.max(space.height, MIN_SPACE_LENGTH) + SPACE_TOLERANCE,
  });
  return {
    lines: lines.map((line) => joinSegments(line).replace(ZERO_WIDTH_SPACE, '').trim()),
    faceId,
    direction: getTextDirection(text),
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
  return fittedTextCache.getOrCreate(key, () => computeFittedText(normalizeText(text), style, space));
}
