import { unzipSync, zipSync } from 'fflate';
import { AppError } from '../../../src/domain/errors';
import type { TaskControl } from '../../../src/domain/progress';
import { createChecksumCodec } from '../../../src/services/backup/chunkCodec';
import { extractPayload, openContainer, writeContainer } from '../../../src/services/backup/container';
import { createBackup } from '../../../src/services/backup/createBackup';
import { restoreBackup, type RestorePrompts } from '../../../src/services/backup/restoreBackup';
import { createTestContext, type TestContext } from '../createTestContext';

export const PASSWORD = 'abc123';

export type ArchiveEntries = Record<string, Uint8Array>;

interface RestoreOptions extends Partial<RestorePrompts>, TaskControl {
  password?: string;
}

export async function createBackupBytes(
  context: TestContext,
  password: string | null = null,
  control?: TaskControl,
): Promise<Uint8Array> {
  const { uri } = await createBackup(context, password, control);
  return context.fileStore.readBytes(uri);
}

/** By default it enters `password` once, rejects with `wrongPassword` if asked again, and confirms. */
export async function restoreBytes(
  context: TestContext,
  bytes: Uint8Array,
  options: RestoreOptions = {},
): Promise<void> {
  const { password = PASSWORD, signal, onProgress, ...promptOverrides } = options;
  const prompts: RestorePrompts = {
    async requestPassword(failedAttemptCount) {
      if (failedAttemptCount > 0) throw new AppError('wrongPassword', `The password ${password} was refused`);
      return password;
    },
    requestConfirmation: async () => {},
    ...promptOverrides,
  };
  const pickedDocument = {
    uri: context.fileStore.addExternalFile(bytes),
    name: 'test.cfbackup',
    size: bytes.length,
  };
  await restoreBackup(context, pickedDocument, prompts, { signal, onProgress });
}

/** Returns a plain container with valid checksums around any `payload`. */
export async function wrapPayload(payload: Uint8Array): Promise<Uint8Array> {
  const context = createTestContext();
  const [payloadUri, containerUri] = ['payload', 'container'].map(context.fileStore.getCacheUri);
  context.fileStore.writeBytes(payloadUri, payload);
  await writeContainer(context, { payloadUri, containerUri, password: null });
  return context.fileStore.readBytes(containerUri);
}

export function wrapEntries(entries: ArchiveEntries): Promise<Uint8Array> {
  return wrapPayload(zipSync(entries, { level: 1 }));
}

export async function readEntries(plainBackup: Uint8Array): Promise<ArchiveEntries> {
  const context = createTestContext();
  const [payloadUri, containerUri] = ['payload', 'container'].map(context.fileStore.getCacheUri);
  context.fileStore.writeBytes(containerUri, plainBackup);
  const container = await openContainer(context, containerUri);
  await extractPayload(context, { container, codec: createChecksumCodec(context.cipher), payloadUri });
  return unzipSync(await context.fileStore.readBytes(payloadUri));
}
