import type { TaskControl } from '../domain/progress';

export interface ZipEntry {
  path: string;
  /** The uncompressed size that the archive header declares. */
  size: number;
}

export interface ZipArchiver {
  /** Stores the contents of the directory without compression. Replaces `zipUri`, and leaves no partial file. */
  zipDirectory(directoryUri: string, zipUri: string, control?: TaskControl): Promise<void>;
  /** Lists files, not directories. Rejects if `zipUri` is not a readable archive. */
  listEntries(zipUri: string): Promise<ZipEntry[]>;
  extractEntries(
    zipUri: string,
    entryPaths: string[],
    directoryUri: string,
    control?: TaskControl,
  ): Promise<void>;
}
