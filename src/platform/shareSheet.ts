export interface OutputFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves the same way on completion and on cancellation. */
  shareFile(file: OutputFile): Promise<void>;
}
