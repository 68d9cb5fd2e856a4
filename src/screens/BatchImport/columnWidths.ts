import { SPACING } from '../../theme';

/** The average advance of a digit or Latin letter in the table, in points. */
const CHARACTER_WIDTH = 8;
const MAX_TEXT_WIDTH = 180;
const CELL_PADDING = SPACING.md + SPACING.xs;
/** Han, kana and Hangul, which are twice as wide. */
const WIDE_CHARACTER = /[\u2e80-\ud7af]/g;

/** Estimates the width of a column that shows `texts`, each on one line. */
export function estimateColumnWidth(texts: string[], fontScale: number): number {
  const lengths = texts.map((text) => text.length + (text.match(WIDE_CHARACTER)?.length ?? 0));
  return Math.min(Math.max(...lengths) * CHARACTER_WIDTH, MAX_TEXT_WIDTH) * fontScale + CELL_PADDING;
}

/** Widens the columns in proportion if they leave part of `availableWidth` empty. */
export function stretchWidths(widths: number[], availableWidth: number): number[] {
  const scale = Math.max(1, availableWidth / widths.reduce((sum, width) => sum + width, 0));
  return widths.map((width) => Math.floor(width * scale));
}
