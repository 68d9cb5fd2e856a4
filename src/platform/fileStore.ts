export interface ChunkReader {
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes(length: number): Uint8Array;
  close(): void;
}

export interface ChunkWriter {
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** The files of the app, by `file://` URI. Writes, copies and moves create parent directories and replace the target. */
export interface FileStore {
  /** `relativePath` has `/` separators and is not percent-encoded. */
  getDocumentUri(relativePath: string): string;
  getCacheUri(relativePath: string): string;
  /** Returns the source with which an image view shows the file at `uri`. */
  getImageSource(uri: string): { uri: string };
  hasFile(uri: string): boolean;
  getFileSize(uri: string): number;
  getFreeSpace(): number;
  /** Returns the names of the files and directories in `directoryUri`, or none if it does not exist. */
  listNames(directoryUri: string): string[];
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): void;
  writeBase64(uri: string, base64: string): void;
  openReader(uri: string): ChunkReader;
  openWriter(uri: string): ChunkWriter;
  /** `sourceUri` may be a `content://` URI from a picker or another app. */
  copyFile(sourceUri: string, targetUri: string): Promise<void>;
  moveFile(sourceUri: string, targetUri: string): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): void;
  /** Deletes recursively, and does nothing if the directory does not exist. */
  deleteDirectory(uri: string): void;
}
