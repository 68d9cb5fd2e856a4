import { Asset } from 'expo-asset';
import type { FileStore } from './fileStore';

export interface AssetReader {
  /** Reads a bundled asset, such as a font. `moduleId` is the value of its `require` call. */
  readAssetBase64(moduleId: number): Promise<string>;
}

export function createDeviceAssetReader(fileStore: FileStore): AssetReader {
  return {
    async readAssetBase64(moduleId) {
      // In a release build this uses no network: Android copies the resource into the cache.
      const { localUri } = await Asset.fromModule(moduleId).downloadAsync();
      if (!localUri) throw new Error(`moduleId must name a bundled asset, received ${moduleId}`);
      return fileStore.readBase64(localUri);
    },
  };
}
