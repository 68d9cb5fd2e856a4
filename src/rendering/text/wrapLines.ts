import type { Size } from '../../domain/geometry';
import type { Segment } from './segments';
import type { TextStyle } from './textStyle';

export interface WrappedLines {
  lines: Segment[][];
  fontSize: number;
}

const BISECTION_STEP_COUNT = 10;

/** Returns the value closest to `target` that passes `isValid`, given that `validValue` passes. */
function bisect(validValue: number, target: number, isValid: (value: number) => boolean): number {
  if (isValid(target)) return target;
  let valid = validValue;
  let invalid = target;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (valid + invalid) / 2;
    if (isValid(middle)) valid = middle;
    else invalid = middle;
  }
  return valid;
}

/** Fills lines greedily and returns the index of the first segment of each, or null if a segment is too wide. */
function findLineStarts(segments: Segment[], maxWidth: number): number[] | null {
  const startIndexes: number[] = [];
  let width = Infinity;
  for (let index = 0; index < segments.length; index += 1) {
    const segment = segments[index];
    if (index === 0 || width + segment.endWidth > maxWidth) {
      width = segment.startOverhang;
      if (width + segment.endWidth > maxWidth) return null;
      startIndexes.push(index);
    }
    width += segment.advance;
  }
  return startIndexes;
}

function countLines(segments: Segment[], maxWidth: number): number {
  return findLineStarts(segments, maxWidth)?.length ?? Infinity;
}

/** Breaks at the smallest width that needs no more lines than `maxWidth` does. */
function balanceLines(segments: Segment[], maxWidth: number): Segment[][] {
  const lineCount = countLines(segments, maxWidth);
  if (lineCount === 1) return [segments];
  const balancedWidth = bisect(maxWidth, 0, (width) => countLines(segments, width) <= lineCount);
  const startIndexes = findLineStarts(segments, balancedWidth) ?? [0];
  return startIndexes.map((startIndex, lineIndex) => segments.slice(startIndex, startIndexes[lineIndex + 1]));
}

/**
 * Wraps `paragraphs` at the largest font size that fits `space`. A heading gets only as many lines as it needs at
 * its smallest legible size. Returns null if wrapping allows no size above `unwrappedFontSize`.
 */
export function wrapLines(
  paragraphs: Segment[][],
  style: TextStyle,
  space: Size,
  unwrappedFontSize: number,
): WrappedLines | null {
  const countAllLines = (fontSize: number): number =>
    paragraphs.reduce((count, segments) => count + countLines(segments, space.width / fontSize), 0);
  const maxLineCount = style.flow === 'heading' ? countAllLines(style.minFontSize) : Infinity;
  const fitsSpace = (fontSize: number): boolean => {
    const lineCount = countAllLines(fontSize);
    return lineCount <= maxLineCount && fontSize <= space.height / (lineCount * style.lineHeight);
  };

  const lowerBound = fitsSpace(style.minFontSize)
    ? Math.max(style.minFontSize, unwrappedFontSize)
    : unwrappedFontSize;
  const fontSize = bisect(lowerBound, style.fontSize, fitsSpace);
  if (fontSize === unwrappedFontSize) return null;
  return {
    fontSize,
    lines: paragraphs.flatMap((segments) => balanceLines(segments, space.width / fontSize)),
  };
}
