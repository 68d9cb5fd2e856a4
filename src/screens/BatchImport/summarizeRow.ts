import { normalizeLine } from '../../domain/text';
import type { RosterRow } from '../../roster';

const MAX_CELL_COUNT = 4;

/** Returns the first cells of `row` on one line, by which the user recognizes it. */
export function summarizeRow({ cells }: RosterRow): string {
  return normalizeLine(cells.filter(Boolean).slice(0, MAX_CELL_COUNT).join(' · '));
}
