import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { copyAsync, deleteAsync, getInfoAsync } from 'expo-file-system/legacy';
import type { DownloadRequest, FileStore, IncomingFile } from '../types/files';
import { DiskFullError, RESERVED_BYTES } from '../utils/errors';
import { resumeDownload } from '../utils/resumeDownload';
import { noticingFullDisk } from './diskFull';

/** Where iOS and its picker leave a copy of a book, which is then ours to remove. */
export const HANDOVER_FOLDERS = ['documents/Inbox', 'cache/DocumentPicker'];

const READ_SLICE_BYTES = 4_000_000;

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

function writing(byteCount: number, work: () => void | Promise<void>): Promise<void> {
  return noticingFullDisk(work, () => Paths.availableDiskSpace < byteCount + RESERVED_BYTES);
}

function write(path: string, content: Uint8Array | string): Promise<void> {
  return writing(content.length, () => {
    const file = makeRoomFor(path);
    file.write(content);
    // Android writes as many bytes as fit and reports nothing.
    if (typeof content !== 'string' && file.size < content.length) throw new DiskFullError();
  });
}

/** In slices, because `File.bytes` needs twice the file's size in Android's small Java heap. */
async function readStart(path: string, byteCount: number): Promise<Uint8Array> {
  const file = new File(uri(path));
  const handle = file.open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(Math.min(byteCount, file.size));
    for (let offset = 0; offset < bytes.length; offset += READ_SLICE_BYTES) {
      bytes.set(handle.readBytes(Math.min(READ_SLICE_BYTES, bytes.length - offset)), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

function isHandedOver(file: IncomingFile): boolean {
  // iOS names the same folder with and without `/private`.
  const plain = (address: string): string => address.replace('file:///private/', 'file:///');
  return HANDOVER_FOLDERS.some((folder) => plain(file.uri).startsWith(`${plain(uri(folder))}/`));
}

function copyIn(file: IncomingFile, path: string): Promise<void> {
  return writing(file.bytes, () => {
    const target = makeRoomFor(path);
    if (isHandedOver(file)) return new File(file.uri).move(target, { overwrite: true });
    // `File.copy` makes an empty file of whatever an Android provider sends through a pipe.
    return copyAsync({ from: file.uri, to: target.uri });
  });
}

/** Appends through a handle: on a full disk, `File.write` with `append` crashes an iOS app. */
async function download(request: DownloadRequest): Promise<void> {
  let handle: FileHandle | undefined;
  try {
    await resumeDownload(request, {
      keptBytes: size(request.path) ?? 0,
      empty: () => write(request.path, ''),
      append: (bytes) =>
        writing(bytes.length, () => {
          handle ??= new File(uri(request.path)).open(FileMode.Append);
          handle.writeBytes(bytes);
        }),
    });
  } finally {
    handle?.close();
  }
}

export const phoneFiles: FileStore = {
  uri,
  write,
  readStart,
  copyIn,
  download,
  size: async (path) => size(path),
  readBytes: (path) => readStart(path, Infinity),
  readText: async (path) => new File(uri(path)).text(),
  move: (from, to) =>
    writing(0, () => new File(uri(from)).move(makeRoomFor(to), { overwrite: true })),
  freeBytes: async () => Paths.availableDiskSpace,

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
};
