import { utf8toString } from '@exodus/bytes/utf8.js';
import type { z } from 'zod';
import { listReferencedImagePaths } from '../../db/imageReferenceRepository';
import { insertStagedRows } from '../../db/stagingRepository';
import {
  countPages,
  isEntryAllowed,
  isPagePath,
  listPages,
  MANIFEST_PATH,
  type Page,
} from '../../domain/backup/archiveEntries';
import { createDamagedError } from '../../domain/backup/backupErrors';
import { manifestSchema, type Manifest } from '../../domain/backup/manifest';
import { createPageSchema } from '../../domain/backup/tableSchemas';
import { AppError } from '../../domain/errors';
import { completeStep, createStageControl, type TaskControl } from '../../domain/progress';
import type { FileStore } from '../../platform/fileStore';
import { joinUri } from '../../platform/fileUris';
import type { ServiceContext } from '../serviceContext';
import { assertBackupSpace, sumSizes } from './fileAccess';

export interface StagingArea {
  /** Holds the extracted entries. */
  directoryUri: string;
  /** The staging database. */
  schemaName: string;
}

/** A backup that has passed every check. */
export interface StagedBackup extends StagingArea {
  manifest: Manifest;
  imagePaths: string[];
}

/** The rows and their indexes are written twice: to the write-ahead log, and then to the database file. */
const DATABASE_BYTES_PER_JSON_BYTE = 3;

/** The archiver reports cancellation and a full disk as AppErrors. Any other failure is in the archive. */
function throwArchiveError(error: unknown): never {
  throw error instanceof AppError
    ? error
    : createDamagedError('The payload is not a readable archive', error);
}

/** Checks the names and sizes of the entries before it extracts them. Returns their paths. */
async function extractArchive(
  { fileStore, zipArchiver }: ServiceContext,
  zipUri: string,
  directoryUri: string,
  control: TaskControl,
): Promise<string[]> {
  const entries = await zipArchiver.listEntries(zipUri).catch(throwArchiveError);
  const paths = entries.map(({ path }) => path);
  const forbiddenEntry = entries.find((entry) => !isEntryAllowed(entry));
  if (forbiddenEntry) throw createDamagedError(`The entry ${JSON.stringify(forbiddenEntry)} is not allowed`);
  if (new Set(paths).size !== paths.length) throw createDamagedError('Entry paths must be unique');
  const pageSize = sumSizes(entries.filter(({ path }) => isPagePath(path)));
  assertBackupSpace(fileStore, Math.max(sumSizes(entries), DATABASE_BYTES_PER_JSON_BYTE * pageSize));

  await zipArchiver.extractEntries(zipUri, paths, directoryUri, control).catch(throwArchiveError);
  fileStore.deleteFile(zipUri);
  for (const { path, size } of entries) {
    const uri = joinUri(directoryUri, path);
    if (!fileStore.hasFile(uri) || fileStore.getFileSize(uri) !== size) {
      throw createDamagedError(`The entry ${path} must extract to its declared size of ${size} bytes`);
    }
  }
  return paths;
}

async function readJsonEntry<Content>(
  fileStore: FileStore,
  uri: string,
  schema: z.ZodType<Content>,
): Promise<Content> {
  if (!fileStore.hasFile(uri)) throw createDamagedError(`The archive has no entry for ${uri}`);
  const bytes = await fileStore.readBytes(uri);
  try {
    return schema.parse(JSON.parse(utf8toString(bytes)));
  } catch (cause) {
    throw createDamagedError(`The content of ${uri} does not match its schema`, cause);
  }
}

async function stagePage(
  { database, fileStore }: ServiceContext,
  area: StagingArea,
  { tableName, path }: Page,
): Promise<void> {
  const rows = await readJsonEntry(fileStore, joinUri(area.directoryUri, path), createPageSchema(tableName));
  try {
    insertStagedRows(database, area.schemaName, tableName, rows);
  } catch (error) {
    if (!String(error).includes('constraint failed')) throw error;
    throw createDamagedError(`A row of ${path} violates a constraint`, error);
  }
}

/** Extracts and validates the archive, and deletes it. Throws `backupDamaged` or `backupNeedsSpace`. */
export async function stageArchive(
  context: ServiceContext,
  zipUri: string,
  area: StagingArea,
  control: TaskControl,
): Promise<StagedBackup> {
  const { database, fileStore } = context;
  const entryPaths = await extractArchive(
    context,
    zipUri,
    area.directoryUri,
    createStageControl(control, 0, 20),
  );
  const manifest = await readJsonEntry(fileStore, joinUri(area.directoryUri, MANIFEST_PATH), manifestSchema);
  const pageCount = entryPaths.filter(isPagePath).length;
  if (pageCount !== countPages(manifest)) {
    throw createDamagedError(`The archive must have ${countPages(manifest)} pages, received ${pageCount}`);
  }

  const pageControl = createStageControl(control, 20, 100);
  for (const [index, page] of listPages(manifest).entries()) {
    await stagePage(context, area, page);
    await completeStep(pageControl, index + 1, pageCount);
  }

  const missingPaths = new Set(manifest.missingImagePaths);
  const imagePaths = listReferencedImagePaths(database, area.schemaName).filter(
    (path) => !missingPaths.has(path),
  );
  const absentPath = imagePaths.find((path) => !fileStore.hasFile(joinUri(area.directoryUri, path)));
  if (absentPath) throw createDamagedError(`The archive has no entry for the referenced image ${absentPath}`);
  return { ...area, manifest, imagePaths };
}
