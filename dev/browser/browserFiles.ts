import { generateId } from '../../src/domain/ids';
import type { PickedDocument } from '../../src/platform/documentPicker';
import type { FileStore } from '../../src/platform/fileStore';

export function createBlobUrl(bytes: Uint8Array): string {
  return URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
}

export async function fetchBytes(url: string, request?: RequestInit): Promise<Uint8Array> {
  const response = await fetch(url, request);
  if (!response.ok) throw new Error(`${url} responded with ${response.status}: ${await response.text()}`);
  return new Uint8Array(await response.arrayBuffer());
}

export async function downloadFile(fileStore: FileStore, uri: string, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = createBlobUrl(await fileStore.readBytes(uri));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the file chooser and copies the chosen file into the cache. Resolves to null on cancellation. */
export async function chooseFile(fileStore: FileStore, accept: string): Promise<PickedDocument | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept, hidden: true });
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  // As on iOS, so that the app purges the copy at its next launch.
  const uri = fileStore.getCacheUri(`DocumentPicker/${generateId()}`);
  fileStore.writeBytes(uri, new Uint8Array(await file.arrayBuffer()));
  return { uri, name: file.name, size: file.size };
}
