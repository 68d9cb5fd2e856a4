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
