import { createMemoryFileStore, type MemoryFileStore } from '../../dev/fakes/memoryFileStore';
import { createFailureInjector, type FailureInjector } from './failureInjector';

export interface FakeFileStore extends MemoryFileStore {
  /** Makes the next write, copy or move whose target URI matches the pattern throw. */
  failNextWrite: FailureInjector['scheduleFailure'];
}

export function createFakeFileStore(): FakeFileStore {
  const store = createMemoryFileStore();
  const { scheduleFailure, throwIfScheduled } = createFailureInjector();

  function assertTarget(uri: string): string {
    throwIfScheduled(uri);
    return uri;
  }

  return {
    ...store,
    failNextWrite: scheduleFailure,
    writeBytes: (uri, bytes) => store.writeBytes(assertTarget(uri), bytes),
    writeBase64: (uri, base64) => store.writeBase64(assertTarget(uri), base64),
    openWriter: (uri) => store.openWriter(assertTarget(uri)),
    copyFile: async (sourceUri, targetUri) => store.copyFile(sourceUri, assertTarget(targetUri)),
    moveFile: async (sourceUri, targetUri) => store.moveFile(sourceUri, assertTarget(targetUri)),
  };
}
