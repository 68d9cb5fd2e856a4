import { imagePathSchema } from '../designSchema';
import { BYTES_PER_MEGABYTE } from '../limits';
import type { Manifest } from './manifest';
import { BACKUP_TABLE_NAMES, type BackupTableName } from './tableSchemas';

export const MANIFEST_PATH = 'manifest.json';

const PAGE_PATH = new RegExp(`^tables/(${BACKUP_TABLE_NAMES.join('|')})-\\d{1,7}\\.json$`);

// A JSON entry is read into memory whole. A roster page is one row, which holds a list of any length.
const MAX_JSON_SIZE = 64 * BYTES_PER_MEGABYTE;
const MAX_ROSTER_PAGE_SIZE = 256 * BYTES_PER_MEGABYTE;
const MAX_IMAGE_SIZE = 256 * BYTES_PER_MEGABYTE;

export interface Page {
  tableName: BackupTableName;
  path: string;
}

export function getPagePath(tableName: BackupTableName, pageIndex: number): string {
  return `tables/${tableName}-${pageIndex}.json`;
}

export function isPagePath(path: string): boolean {
  return PAGE_PATH.test(path);
}

export function countPages({ pageCounts }: Manifest): number {
  return BACKUP_TABLE_NAMES.reduce((pageCount, tableName) => pageCount + pageCounts[tableName], 0);
}

/** Returns the pages in the order of insertion. */
export function listPages({ pageCounts }: Manifest): Page[] {
  return BACKUP_TABLE_NAMES.flatMap((tableName) =>
    Array.from({ length: pageCounts[tableName] }, (_, pageIndex) => ({
      tableName,
      path: getPagePath(tableName, pageIndex),
    })),
  );
}

/** True if a backup may hold an entry with this path and this size in bytes. */
export function isEntryAllowed({ path, size }: { path: string; size: number }): boolean {
  if (size < 0) return false;
  if (path === MANIFEST_PATH) return size <= MAX_JSON_SIZE;
  const tableName = PAGE_PATH.exec(path)?.[1];
  if (tableName) return size <= (tableName === 'batchRosters' ? MAX_ROSTER_PAGE_SIZE : MAX_JSON_SIZE);
  return imagePathSchema.safeParse(path).success && size <= MAX_IMAGE_SIZE;
}
