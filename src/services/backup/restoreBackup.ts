import { getContentCounts } from '../../db/contentCountRepository';
import { countUnstagedCertificates, runWithStagingDatabase } from '../../db/stagingRepository';
import type { ContentCounts } from '../../domain/backup/contentCounts';
import { AppError } from '../../domain/errors';
import { createStageControl, throwIfCancelled, type TaskControl } from '../../domain/progress';
import type { PickedDocument } from '../../platform/documentPicker';
import type { FileStore } from '../../platform/fileStore';
import { joinUri } from '../../platform/fileUris';
import { runInScratchDirectory } from '../files/outputFiles';
import type { ServiceContext } from '../serviceContext';
import { createChecksumCodec, type ChunkCodec } from './chunkCodec';
import { commitRestore } from './commitRestore';
import { extractPayload, openContainer, unlockContainer, type Container } from './container';
import { assertBackupSpace } from './fileAccess';
import { stageArchive, type StagedBackup, type StagingArea } from './stageArchive';

export interface RestorePreview {
  createdAt: string;
  backupCounts: ContentCounts;
  localCounts: ContentCounts;
  /** Certificates on this device that are not in the backup. */
  lostCertificateCount: number;
}

/** What a restore asks the user. A rejection ends the restore with that error. */
export interface RestorePrompts {
  /** Called for an encrypted backup, and again after each wrong password. */
  requestPassword(failedAttemptCount: number): Promise<string>;
  /** Called once the whole backup is validated. Resolving replaces the data of this device. */
  requestConfirmation(preview: RestorePreview): Promise<void>;
}

async function copyDocument(
  fileStore: FileStore,
  { uri, size }: PickedDocument,
  targetUri: string,
): Promise<void> {
  // On iOS the picker has made a copy in the cache. Moving it leaves no second copy behind.
  const isCached = uri.startsWith(fileStore.getCacheUri(''));
  if (!isCached) assertBackupSpace(fileStore, 2 * (size ?? 0));
  try {
    await (isCached ? fileStore.moveFile(uri, targetUri) : fileStore.copyFile(uri, targetUri));
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('backupUnreadable', `The document at ${uri} cannot be copied`, { cause });
  }
}

async function requestCodec(
  context: ServiceContext,
  container: Container,
  prompts: RestorePrompts,
  control: TaskControl,
): Promise<ChunkCodec> {
  const { scryptParameters } = container;
  if (!scryptParameters) return createChecksumCodec(context.cipher);
  for (let failedAttemptCount = 0; ; failedAttemptCount += 1) {
    throwIfCancelled(control);
    const password = await prompts.requestPassword(failedAttemptCount);
    const codec = await unlockContainer(context, { ...container, scryptParameters }, password, control);
    if (codec) return codec;
  }
}

async function stageDocument(
  context: ServiceContext,
  {
    pickedDocument,
    area,
    prompts,
  }: { pickedDocument: PickedDocument; area: StagingArea; prompts: RestorePrompts },
  control: TaskControl,
): Promise<StagedBackup> {
  const { fileStore } = context;
  const containerUri = joinUri(area.directoryUri, 'container.cfbackup');
  const payloadUri = joinUri(area.directoryUri, 'payload.zip');
  await copyDocument(fileStore, pickedDocument, containerUri);
  const container = await openContainer(context, containerUri);
  assertBackupSpace(fileStore, container.payloadLength);

  const keyPercent = container.scryptParameters ? 50 : 0;
  const payloadPercent = keyPercent + 15;
  const codec = await requestCodec(context, container, prompts, createStageControl(control, 0, keyPercent));
  await extractPayload(
    context,
    { container, codec, payloadUri },
    createStageControl(control, keyPercent, payloadPercent),
  );
  fileStore.deleteFile(containerUri);
  return stageArchive(context, payloadUri, area, createStageControl(control, payloadPercent, 100));
}

function buildPreview({ database }: ServiceContext, { manifest, schemaName }: StagedBackup): RestorePreview {
  return {
    createdAt: manifest.createdAt,
    backupCounts: getContentCounts(database, schemaName),
    localCounts: getContentCounts(database),
    lostCertificateCount: countUnstagedCertificates(database, schemaName),
  };
}

/**
 * Replaces the data of this device with the backup in `pickedDocument`, and resolves to the preview that the
 * user confirmed. If it rejects, the data is unchanged.
 */
export async function restoreBackup(
  context: ServiceContext,
  pickedDocument: PickedDocument,
  prompts: RestorePrompts,
  control: TaskControl = {},
): Promise<RestorePreview> {
  let committedPreview: RestorePreview | undefined;
  try {
    return await runInScratchDirectory(context.fileStore, (directoryUri) =>
      runWithStagingDatabase(context.database, async (schemaName) => {
        const area = { directoryUri, schemaName };
        const backup = await stageDocument(context, { pickedDocument, area, prompts }, control);
        const preview = buildPreview(context, backup);
        await prompts.requestConfirmation(preview);
        await commitRestore(context, backup, control);
        committedPreview = preview;
        return preview;
      }),
    );
  } catch (error) {
    // After the commit only the clean-up can fail, and the next launch repeats it.
    if (committedPreview) return committedPreview;
    throw error;
  }
}
