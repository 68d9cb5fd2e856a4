import { Directory, File, FileMode } from 'expo-file-system';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { yieldToEventLoop } from '../domain/progress';
import { findFreeFileName, getFileName } from './fileUris';
import { runStorageTask, toStorageError } from './storageErrors';

/** A directory outside the app that the user chose. */
export interface OutputDirectory {
  /** Copies the file under its own name, or a numbered one if that is taken, and returns the URI of the copy. */
  addFile(sourceUri: string, mimeType: string): Promise<string>;
  /** Deletes a copy that `addFile` made. */
  deleteFile(uri: string): void;
}

export interface DirectoryPicker {
  /** Resolves to null on cancellation. */
  pickDirectory(): Promise<OutputDirectory | null>;
}

const CHUNK_LENGTH = 2 * BYTES_PER_MEGABYTE;

// On Android, `File.copy` into a picked directory can neither rename the copy nor return its URI.
async function copyContent(source: File, target: File): Promise<void> {
  const reader = source.open(FileMode.ReadOnly);
  try {
    const writer = target.open(FileMode.WriteOnly);
    try {
      for (
        let chunk = reader.readBytes(CHUNK_LENGTH);
        chunk.length > 0;
        chunk = reader.readBytes(CHUNK_LENGTH)
      ) {
        writer.writeBytes(chunk);
        await yieldToEventLoop();
      }
    } finally {
      writer.close();
    }
  } finally {
    reader.close();
  }
}

function createOutputDirectory(directory: Directory): OutputDirectory {
  const takenNames = new Set(directory.list().map((entry) => entry.name.normalize('NFC')));
  return {
    async addFile(sourceUri, mimeType) {
      const fileName = findFreeFileName(getFileName(sourceUri), takenNames);
      const target = runStorageTask(() => directory.createFile(fileName, mimeType));
      takenNames.add(fileName);
      try {
        await copyContent(new File(sourceUri), target);
        return target.uri;
      } catch (error) {
        target.delete();
        throw toStorageError(error);
      }
    },
    deleteFile: (uri) => new File(uri).delete(),
  };
}

export const deviceDirectoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      return createOutputDirectory(await Directory.pickDirectoryAsync());
    } catch (error) {
      // Both platforms reject on cancellation, each with its own code.
      if (/cancel/i.test(String(error))) return null;
      throw error;
    }
  },
};
