// expo-file-system 57 and its legacy half, in memory, with the quirks of their native source.
const JAVA_HEAP_BYTES = 10_000_000;

export const disk = {
  files: new Map(),
  freeBytes: Infinity,
  noRoomMessage: 'write failed: ENOSPC (No space left on device)',
  crashed: false,
  openHandles: 0,
};

const fresh = { ...disk };
beforeEach(() => void Object.assign(disk, fresh, { files: new Map() }));

const keyOf = (uri) => uri.replace('file:///private/', 'file:///');
const lastName = (uri) => decodeURIComponent(uri).split('/').at(-1);

export const putFile = (uri, content) => disk.files.set(keyOf(uri), Buffer.from(content));

function contentOf(uri) {
  if (!disk.files.has(keyOf(uri))) throw new Error('No such file or directory');
  return disk.files.get(keyOf(uri));
}

/** Like `write(2)`: takes what fits, and fails only when nothing does. */
function appendWhatFits(uri, bytes) {
  if (bytes.length > 0 && disk.freeBytes === 0) throw new Error(disk.noRoomMessage);
  const fitting = bytes.subarray(0, Math.min(bytes.length, disk.freeBytes));
  disk.freeBytes -= fitting.length;
  putFile(uri, Buffer.concat([contentOf(uri), fitting]));
  return fitting.length;
}

export const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', Append: 'wa' };

export const Paths = {
  document: 'file:///var/app/Documents',
  cache: 'file:///var/app/Library/Caches',
  join: (root, ...names) => [root, ...names.map(encodeURIComponent)].join('/'),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};

export class Directory {
  constructor(readonly uri) {}

  get exists() {
    return this.list().length > 0;
  }

  create() {}

  list() {
    const inside = [...disk.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    return inside.map((uri) => new File(uri));
  }
}

export class File {
  constructor(readonly uri) {}

  get name() {
    return lastName(this.uri);
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  get exists() {
    return disk.files.has(keyOf(this.uri));
  }

  get size() {
    return this.exists ? contentOf(this.uri).length : null;
  }

  write(content, { append = false } = {}) {
    // iOS appends with a call that raises an Objective-C exception, which Swift cannot catch.
    if (append && content.length > disk.freeBytes) disk.crashed = true;
    if (!append) putFile(this.uri, '');
    appendWhatFits(this.uri, Buffer.from(content));
  }

  async bytes() {
    if (this.size * 2 > JAVA_HEAP_BYTES) throw new Error('java.lang.OutOfMemoryError');
    return contentOf(this.uri);
  }

  /** Android copies as many bytes as the source says it has, and a pipe says none. */
  async copy(target) {
    putFile(target.uri, this.uri.startsWith('content://piped/') ? '' : contentOf(this.uri));
  }

  async move(target) {
    putFile(target.uri, contentOf(this.uri));
    disk.files.delete(keyOf(this.uri));
  }

  open(mode = FileMode.ReadWrite) {
    // Android makes the file when asked to read and write. iOS never makes one.
    if (mode === FileMode.ReadWrite && !this.exists) putFile(this.uri, '');
    const content = contentOf(this.uri);
    let offset = 0;
    disk.openHandles++;
    return {
      readBytes: (count) => content.subarray(offset, (offset += count)),
      writeBytes: (bytes) => {
        if (appendWhatFits(this.uri, bytes) < bytes.length) throw new Error(disk.noRoomMessage);
      },
      close: () => disk.openHandles--,
    };
  }
}

export async function copyAsync({ from, to }) {
  // iOS gives no reason.
  if (contentOf(from).length > disk.freeBytes) throw new Error(`'${from}' could not be copied`);
  putFile(to, contentOf(from));
}

export async function deleteAsync(uri) {
  disk.files.delete(keyOf(uri));
}
