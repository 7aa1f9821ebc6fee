import { createHash } from 'node:crypto';
import type { FileStore } from '../../src/types/files';
import { DiskFullError } from '../../src/utils/errors';

export interface MemoryFiles extends FileStore {
  /** By path, which is also a file's address. */
  contents: Map<string, Uint8Array>;
  /** Writes beyond it fail as on a full disk. */
  capacityBytes: number;
}

/** A `FileStore` that takes no real time, for runs on a simulated clock. It has no outside world. */
export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  const pathsUnder = (folder: string): string[] =>
    [...contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  const refuse = (): Promise<void> =>
    Promise.reject(new Error('Files in memory come from nowhere'));

  function read(path: string): Uint8Array {
    const bytes = contents.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}`);
    return bytes;
  }

  function freeBytes(): number {
    if (files.capacityBytes === Infinity) return Infinity;
    return [...contents.values()].reduce((free, { length }) => free - length, files.capacityBytes);
  }

  const files: MemoryFiles = {
    contents,
    capacityBytes: Infinity,
    uri: (path) => path,
    size: async (path) => contents.get(path)?.length ?? null,
    readBytes: async (path) => read(path),
    readStart: async (path, byteCount) => read(path).slice(0, byteCount),
    readText: async (path) => new TextDecoder().decode(read(path)),
    async write(path, content) {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      if (bytes.length > freeBytes()) throw new DiskFullError();
      contents.set(path, bytes);
    },
    async move(from, to) {
      contents.set(to, read(from));
      contents.delete(from);
    },
    async remove(path) {
      if (!contents.delete(path)) pathsUnder(path).forEach((inner) => contents.delete(inner));
    },
    list: async (folder) => [
      ...new Set(pathsUnder(folder).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],
    md5: async (path) => createHash('md5').update(read(path)).digest('hex'),
    freeBytes: async () => freeBytes(),
    copyIn: refuse,
    download: refuse,
  };
  return files;
}
