import type { FileStore } from '../../src/platform/fileStore';
import { getFileName } from '../../src/platform/fileUris';
import type { ComposeResult, MessageComposer, TextMessage } from '../../src/platform/messageComposer';
import type { OutputFile, ShareSheet } from '../../src/platform/shareSheet';

/** A file with its content at the time that it left the app. */
export interface RecordedFile extends OutputFile {
  bytes: Uint8Array;
}

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: RecordedFile[];
}

export interface FakeMessageComposer extends MessageComposer {
  messages: (TextMessage & { attachment: RecordedFile })[];
  setAvailable(isAvailable: boolean): void;
  /** Sets the result of every later message. It starts as `sent`. */
  setResult(result: ComposeResult): void;
}

async function recordFile(fileStore: FileStore, file: OutputFile): Promise<RecordedFile> {
  if (getFileName(file.uri) !== file.fileName) {
    throw new Error(`uri must end in the fileName ${file.fileName}, received ${file.uri}`);
  }
  return { ...file, bytes: await fileStore.readBytes(file.uri) };
}

export function createFakeShareSheet(fileStore: FileStore): FakeShareSheet {
  const sharedFiles: RecordedFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(await recordFile(fileStore, file));
    },
  };
}

export function createFakeMessageComposer(fileStore: FileStore): FakeMessageComposer {
  const messages: FakeMessageComposer['messages'] = [];
  let canCompose = true;
  let composeResult: ComposeResult = 'sent';
  return {
    messages,
    isAvailable: async () => canCompose,
    async composeMessage(message) {
      if (!canCompose) throw new Error('composeMessage was called although isAvailable is false');
      messages.push({ ...message, attachment: await recordFile(fileStore, message.attachment) });
      return composeResult;
    },
    setAvailable(isAvailable) {
      canCompose = isAvailable;
    },
    setResult(result) {
      composeResult = result;
    },
  };
}
