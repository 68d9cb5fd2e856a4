import type { z } from 'zod';
import { getContentCounts } from '../../db/contentCountRepository';
import { listReferencedImagePaths } from '../../db/imageReferenceRepository';
import { getSettings } from '../../db/settingsRepository';
import { countRows, findTablePage } from '../../db/tablePageRepository';
import { getPagePath, MANIFEST_PATH } from '../../domain/backup/archiveEntries';
import type { ContentCounts } from '../../domain/backup/contentCounts';
import { manifestSchema, type Manifest } from '../../domain/backup/manifest';
import { BACKUP_TABLE_NAMES, BACKUP_TABLES, createPageSchema } from '../../domain/backup/tableSchemas';
import { AppError } from '../../domain/errors';
import { completeStep, type TaskControl } from '../../domain/progress';
import type { FileStore } from '../../platform/fileStore';
import { joinUri } from '../../platform/fileUris';
import type { ServiceContext } from '../serviceContext';

/** The state of the database at one revision. */
export interface Snapshot {
  manifest: Manifest;
  counts: ContentCounts;
  /** Images are immutable and are deleted only at start-up, so they can be copied later. */
  imagePaths: string[];
}

const MAX_ATTEMPT_COUNT = 3;

/** Applies the schema that a restore applies, so that an unrestorable backup fails while the data still exists. */
function writeJsonEntry<Content>(
  fileStore: FileStore,
  uri: string,
  schema: z.ZodType<Content>,
  value: unknown,
): Content {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new AppError('backupUnverified', `The content of ${uri} does not match its schema`, {
      cause: result.error,
    });
  }
  fileStore.writeBytes(uri, new TextEncoder().encode(JSON.stringify(result.data)));
  return result.data;
}

/** Returns the page count of each table. */
async function writePages(
  { database, fileStore }: ServiceContext,
  directoryUri: string,
  control: TaskControl,
): Promise<Record<string, number>> {
  const totalRowCount = BACKUP_TABLE_NAMES.reduce(
    (sum, tableName) => sum + countRows(database, tableName),
    0,
  );
  const pageCounts: Record<string, number> = {};
  let writtenRowCount = 0;
  for (const tableName of BACKUP_TABLE_NAMES) {
    const { rowsPerPage } = BACKUP_TABLES[tableName];
    let pageIndex = 0;
    let page = findTablePage(database, tableName, rowsPerPage);
    while (page) {
      const pageUri = joinUri(directoryUri, getPagePath(tableName, pageIndex));
      writeJsonEntry(fileStore, pageUri, createPageSchema(tableName), page.rows);
      writtenRowCount += page.rows.length;
      await completeStep(control, Math.min(writtenRowCount, totalRowCount), totalRowCount);
      pageIndex += 1;
      page = findTablePage(database, tableName, rowsPerPage, page.lastRowId);
    }
    pageCounts[tableName] = pageIndex;
  }
  return pageCounts;
}

function writeManifest(
  { clock, database, fileStore }: ServiceContext,
  directoryUri: string,
  pageCounts: Record<string, number>,
): Snapshot {
  const referencedPaths = listReferencedImagePaths(database);
  const storedPaths = new Set(
    referencedPaths.filter((path) => fileStore.hasFile(fileStore.getDocumentUri(path))),
  );
  const manifest = writeJsonEntry(fileStore, joinUri(directoryUri, MANIFEST_PATH), manifestSchema, {
    createdAt: clock.getTime().toISOString(),
    settings: getSettings(database),
    pageCounts,
    missingImagePaths: referencedPaths.filter((path) => !storedPaths.has(path)),
  });
  return { manifest, counts: getContentCounts(database), imagePaths: [...storedPaths] };
}

/**
 * Writes the database to `directoryUri` as JSON. The one connection cannot hold a transaction across a yield,
 * so the pages are written again if any write was committed between them.
 */
export async function writeSnapshot(
  context: ServiceContext,
  directoryUri: string,
  control: TaskControl,
): Promise<Snapshot> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    const revision = context.database.getRevision();
    const pageCounts = await writePages(context, directoryUri, control);
    if (context.database.getRevision() === revision) return writeManifest(context, directoryUri, pageCounts);
    context.fileStore.deleteDirectory(directoryUri);
  }
  throw new AppError('backupUnverified', `The database changed during each of ${MAX_ATTEMPT_COUNT} attempts`);
}
