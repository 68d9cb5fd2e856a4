import { Directory, File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';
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

/** Most files fit in one chunk, and so need no appending, which a cloud provider may not support. */
const CHUNK_LENGTH = 16 * BYTES_PER_MEGABYTE;

/**
 * On Android, `File.copy` deletes an existing document instead of writing to it, and a `FileHandle` of a document
 * loses its file descriptor to the garbage collector. `File.write` opens and closes its own stream.
 */
async function writeDocument(source: File, target: File): Promise<void> {
  const { size } = source;
  const reader = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < size; offset += CHUNK_LENGTH) {
      target.write(reader.readBytes(CHUNK_LENGTH), { append: offset > 0 });
      await yieldToEventLoop();
    }
  } finally {
    reader.close();
  }
  if (size > CHUNK_LENGTH && target.size !== size) {
    throw new Error(
      `The document ${target.uri} must have ${size} bytes after appending, received ${target.size}`,
    );
  }
}

function copyContent(source: File, target: File): Promise<void> {
  return Platform.OS === 'android' ? writeDocument(source, target) : source.copy(target, { overwrite: true });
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
