import { AppError } from '../domain/errors';
import { joinUri } from '../platform/fileUris';
import { checkRosterSize, type RosterFile } from '../roster';
import { runInScratchDirectory } from './outputFiles';
import type { ServiceContext } from './serviceContext';

/** Resolves to null on cancellation. The size limit is checked before the file is copied or read. */
export async function pickRosterFile({
  documentPicker,
  fileStore,
}: ServiceContext): Promise<RosterFile | null> {
  const pickedDocument = await documentPicker.pickDocument();
  if (!pickedDocument) return null;
  const { uri, name, size } = pickedDocument;
  checkRosterSize(size ?? 0);
  try {
    const bytes = await runInScratchDirectory(fileStore, async (directoryUri) => {
      const copyUri = joinUri(directoryUri, 'roster');
      await fileStore.copyFile(uri, copyUri);
      checkRosterSize(fileStore.getFileSize(copyUri));
      return fileStore.readBytes(copyUri);
    });
    return { kind: 'file', fileName: name, bytes };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unreadable', `The document at ${uri} cannot be read`, { cause });
  }
}
