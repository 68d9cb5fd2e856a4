import type { TestContext } from './createTestContext';

export function listCachePaths({ fileStore }: TestContext): string[] {
  return fileStore.listFilePaths(fileStore.getCacheUri(''));
}

export function listDocumentPaths({ fileStore }: TestContext): string[] {
  return fileStore.listFilePaths(fileStore.getDocumentUri(''));
}
