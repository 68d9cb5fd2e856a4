import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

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

export const deviceDocumentPicker: DocumentPicker = {
  async pickDocument() {
    // Android would copy on the UI thread. On iOS, only the copy is in a directory that the app may read.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
    if (result.canceled) return null;
    const [{ uri, name, size }] = result.assets;
    return { uri, name, size: size ?? null };
  },
};
