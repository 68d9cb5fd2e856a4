import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { generateId } from '../domain/ids';
import type { FileStore } from './fileStore';

export type ScanResult =
  | { status: 'scanned'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface Scanner {
  /** A scanned page is a file in the cache. */
  scanPage(): Promise<ScanResult>;
}

/** Resolves to no URIs on cancellation, and to null if the device has no working scanner. */
async function scanPageUris(): Promise<string[] | null> {
  try {
    // The import throws where the native module is missing.
    const plugin: typeof import('react-native-document-scanner-plugin') = require('react-native-document-scanner-plugin');
    const { scannedImages } = await plugin.default.scanDocument({ maxNumDocuments: 1 });
    return scannedImages ?? [];
  } catch {
    return null;
  }
}

export function createDeviceScanner(fileStore: FileStore): Scanner {
  return {
    async scanPage() {
      // The Android scanner runs in Play services. The iOS scanner runs in the app and checks no permission.
      if (Platform.OS === 'ios' && !(await requestCameraPermissionsAsync()).granted)
        return { status: 'denied' };
      const pageUris = await scanPageUris();
      if (!pageUris) return { status: 'unavailable' };
      if (pageUris.length === 0) return { status: 'cancelled' };

      const uri = fileStore.getCacheUri(`scans/${generateId()}.jpg`);
      try {
        await fileStore.moveFile(pageUris[0], uri);
        return { status: 'scanned', uri };
      } finally {
        // iOS ignores `maxNumDocuments` and writes every page to the document directory.
        pageUris.forEach((pageUri) => fileStore.deleteFile(pageUri));
      }
    },
  };
}
