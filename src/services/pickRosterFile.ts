import { AppError } from '../domain/errors';
import { generateId } from '../domain/ids';
import { checkRosterSize, type RosterFile } from '../roster';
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
  const cacheUri = fileStore.getCacheUri(`rosters/${generateId()}`);
  try {
    await fileStore.copyFile(uri, cacheUri);
    checkRosterSize(fileStore.getFileSize(cacheUri));
    return { kind: 'file', fileName: name, bytes: await fileStore.readBytes(cacheUri) };
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unreadable', `The document at ${uri} cannot be read`, { cause });
  } finally {
    fileStore.deleteFile(cacheUri);
  }
}
