/** The tables whose row counts describe a backup to the user, in display order. */
export const CONTENT_KINDS = [
  'certificates',
  'logEntries',
  'batches',
  'templates',
  'assets',
  'drafts',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export type ContentCounts = Record<ContentKind, number>;

export function hasContent(counts: ContentCounts): boolean {
  return CONTENT_KINDS.some((kind) => counts[kind] > 0);
}
