import { AppError } from '../../domain/errors';
import type { FileStore } from '../../platform/fileStore';
import { joinUri } from '../../platform/fileUris';
import { runInScratchDirectory } from './outputFiles';

/** A file from the document picker or from another app. */
export interface ExternalFile {
  uri: string;
  size?: number | null;
}

/** `assertSize` runs before the file is copied, if its size is known, and before it is read. Throws `unreadable`. */
export async function readExternalFile(
  fileStore: FileStore,
  { uri, size }: ExternalFile,
  assertSize: (byteCount: number) => void,
): Promise<Uint8Array> {
  assertSize(size ?? 0);
  try {
    return await runInScratchDirectory(fileStore, async (directoryUri) => {
      const copyUri = joinUri(directoryUri, 'copy');
      await fileStore.copyFile(uri, copyUri);
      assertSize(fileStore.getFileSize(copyUri));
      return fileStore.readBytes(copyUri);
    });
  } catch (cause) {
    if (cause instanceof AppError) throw cause;
    throw new AppError('unreadable', `The document at ${uri} cannot be read`, { cause });
  }
}
