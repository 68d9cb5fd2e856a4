export interface AssetReader {
  /** Reads a bundled asset, such as a font. `moduleId` is the value of its `require` call. */
  readAssetBase64(moduleId: number): Promise<string>;
}
