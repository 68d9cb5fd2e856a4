export interface PickedDocument {
  /** May be a `content://` URI. Copy it into the cache with `FileStore.copyFile` before reading. */
  uri: string;
  name: string;
  /** In bytes, or null if the provider does not report it. */
  size: number | null;
}

export interface DocumentPicker {
  /** Offers every file type, so callers validate the content. Resolves to null on cancellation. */
  pickDocument(): Promise<PickedDocument | null>;
}
