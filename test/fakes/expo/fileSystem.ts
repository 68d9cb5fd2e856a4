// Replaces the expo-file-system module. It throws wherever the native implementations do.
import { Platform } from 'react-native';

const ROOT_URIS = { document: 'file:///data/files', cache: 'file:///data/cache' };

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  /** Every write of content throws it. */
  writeError: null as Error | null,
  /** A provider streams these files, so `copy` finds no content in them. */
  pipeUris: new Set<string>(),
  /** Imitates a provider that truncates a file in append mode. */
  isAppendIgnored: false,
};

export const Paths = {
  document: { uri: `${ROOT_URIS.document}/` },
  cache: { uri: `${ROOT_URIS.cache}/` },
  availableDiskSpace: 0,
};

export function resetDisk(): void {
  disk.files.clear();
  disk.directories = new Set(Object.values(ROOT_URIS));
  disk.writeError = null;
  disk.pipeUris.clear();
  disk.isAppendIgnored = false;
  Paths.availableDiskSpace = 1024 ** 3;
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}

class Entry {
  constructor(public uri: string) {
    if (Platform.OS === 'android' && /[[\]|]/.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  }

  get name(): string {
    return decodeURIComponent(this.uri.slice(getParentUri(this.uri).length + 1));
  }

  get parentDirectory(): Directory {
    return new Directory(getParentUri(this.uri));
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn<Promise<Directory>, []>();

  get exists(): boolean {
    return disk.directories.has(this.uri);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error(`Directory already exists: ${this.uri}`);
    if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
    if (!this.parentDirectory.exists) throw new Error(`Parent directory does not exist: ${this.uri}`);
    disk.directories.add(this.uri);
  }

  createFile(name: string): File {
    const file = new File(`${this.uri}/${encodeURIComponent(name)}`);
    file.create();
    return file;
  }

  list(): (File | Directory)[] {
    if (!this.exists) throw new Error(`Directory does not exist: ${this.uri}`);
    return [...disk.directories, ...disk.files.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => (disk.files.has(uri) ? new File(uri) : new Directory(uri)));
  }

  delete(): void {
    this.list().forEach((entry) => entry.delete());
    disk.directories.delete(this.uri);
  }
}

export class File extends Entry {
  private get content(): Buffer {
    const content = disk.files.get(this.uri);
    if (!content) throw new Error(`File does not exist: ${this.uri}`);
    return content;
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return this.content.length;
  }

  get contentUri(): string | undefined {
    return Platform.OS === 'android' ? this.uri.replace('file:///data', 'content://provider') : undefined;
  }

  create(): void {
    if (this.exists) throw new Error(`File already exists: ${this.uri}`);
    if (!this.parentDirectory.exists) throw new Error(`Parent directory does not exist: ${this.uri}`);
    disk.files.set(this.uri, Buffer.alloc(0));
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) throw new Error(`File does not exist: ${this.uri}`);
  }

  write(
    content: string | Uint8Array,
    { encoding, append }: { encoding?: 'base64'; append?: boolean } = {},
  ): void {
    if (disk.writeError) throw disk.writeError;
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : Buffer.from(content);
    disk.files.set(this.uri, append && !disk.isAppendIgnored ? Buffer.concat([this.content, bytes]) : bytes);
  }

  async bytes(): Promise<Uint8Array> {
    return this.content;
  }

  async base64(): Promise<string> {
    return this.content.toString('base64');
  }

  async copy(target: File, { overwrite = false } = {}): Promise<void> {
    const content = disk.pipeUris.has(this.uri) ? Buffer.alloc(0) : this.content;
    if (overwrite && target.exists) target.delete();
    target.create();
    target.write(content);
  }

  async move(target: File): Promise<void> {
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }

  open() {
    if (this.uri.startsWith('content://')) throw new Error('Bad file descriptor');
    let unreadBytes = this.content;
    return {
      readBytes(length: number): Uint8Array {
        const chunk = unreadBytes.subarray(0, length);
        unreadBytes = unreadBytes.subarray(length);
        return chunk;
      },
      writeBytes: (bytes: Uint8Array) => this.write(Buffer.concat([this.content, bytes])),
      close() {},
    };
  }
}
