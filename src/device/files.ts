import { Directory, File, Paths } from 'expo-file-system';
import { deleteAsync, getInfoAsync } from 'expo-file-system/legacy';
import type { FileStore } from '../types/files';
import { DiskFullError } from '../utils/errors';
import { resumeDownload } from '../utils/resumeDownload';
import { noticingFullDisk } from './diskFull';

function uri(path: string): string {
  const [area, ...names] = path.split('/');
  return Paths.join(area === 'cache' ? Paths.cache : Paths.document, ...names);
}

function size(path: string): number | null {
  const file = new File(uri(path));
  return file.exists ? file.size : null;
}

function makeRoomFor(path: string): File {
  const file = new File(uri(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function write(path: string, content: Uint8Array | string): Promise<void> {
  return noticingFullDisk(() => {
    const file = makeRoomFor(path);
    file.write(content);
    // Android writes as many bytes as fit and reports nothing.
    if (typeof content !== 'string' && file.size < content.length) throw new DiskFullError();
  });
}

export const phoneFiles: FileStore = {
  uri,
  write,
  size: async (path) => size(path),
  readBytes: async (path) => new File(uri(path)).bytes(),
  readText: async (path) => new File(uri(path)).text(),
  move: (from, to) =>
    noticingFullDisk(() => new File(uri(from)).move(makeRoomFor(to), { overwrite: true })),
  copyIn: (file, path) =>
    noticingFullDisk(() => new File(file.uri).copy(makeRoomFor(path), { overwrite: true })),
  freeBytes: async () => Paths.availableDiskSpace,

  async readStart(path, byteCount) {
    const handle = new File(uri(path)).open();
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  async list(folder) {
    const directory = new Directory(uri(folder));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  // Only the legacy calls delete and hash off the JS thread.
  remove: (path) => deleteAsync(uri(path), { idempotent: true }),
  async md5(path) {
    const info = await getInfoAsync(uri(path), { md5: true });
    if (!info.exists || !info.md5) throw new Error('There is no file to take a digest of');
    return info.md5;
  },

  download(request) {
    const file = new File(uri(request.path));
    return resumeDownload(request, {
      keptBytes: size(request.path) ?? 0,
      empty: () => write(request.path, ''),
      append: (bytes) => noticingFullDisk(() => file.write(bytes, { append: true })),
    });
  },
};
