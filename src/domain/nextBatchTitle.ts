import { MAX_LINE_LENGTH } from './limits';

// Three digits at most, so that a year in parentheses is not taken for a counter.
const COUNTER_SUFFIX = / \((\d{1,3})\)$/;

/** Turns "Spring awards" into "Spring awards (2)", and that into "Spring awards (3)". */
export function suggestNextBatchTitle(title: string): string {
  const counter = Number(COUNTER_SUFFIX.exec(title)?.[1] ?? 1);
  const numberedTitle = `${title.replace(COUNTER_SUFFIX, '')} (${counter + 1})`;
  return numberedTitle.length <= MAX_LINE_LENGTH ? numberedTitle : title;
}
