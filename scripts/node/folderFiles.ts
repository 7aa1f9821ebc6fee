import { createHash } from 'node:crypto';
import { createReadStream, existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStore } from '../../src/types/files';
import { resumeDownload } from '../../src/utils/resumeDownload';

/** Where a `FileStore` path lies on disk. */
export function pathUnder(root: string, path: string): string {
  const fullPath = resolve(root, path);
  if (!fullPath.startsWith(resolve(root) + sep)) throw new Error(`${path} is outside the store`);
  return fullPath;
}

/** The app's `FileStore` over a folder, so that its modules run under Node. */
export function createFolderFiles(root: string): FileStore {
  const locate = (path: string): string => pathUnder(root, path);

  async function makeRoomFor(path: string): Promise<string> {
    await fs.mkdir(dirname(locate(path)), { recursive: true });
    return locate(path);
  }

  return {
    uri: (path) => pathToFileURL(locate(path)).href,
    size: async (path) => sizeOf(locate(path)),
    readBytes: async (path) => new Uint8Array(await fs.readFile(locate(path))),
    readStart: async (path, byteCount) =>
      new Uint8Array(await buffer(createReadStream(locate(path), { end: byteCount - 1 }))),
    readText: async (path) => fs.readFile(locate(path), 'utf8'),
    write: async (path, content) => fs.writeFile(await makeRoomFor(path), content),
    move: async (from, to) => fs.rename(locate(from), await makeRoomFor(to)),
    remove: async (path) => fs.rm(locate(path), { recursive: true, force: true }),
    list: async (folder) => (existsSync(locate(folder)) ? fs.readdir(locate(folder)) : []),
    async md5(path) {
      const hash = createHash('md5');
      await pipeline(createReadStream(locate(path)), hash);
      return hash.digest('hex');
    },
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
    copyIn: async (file, path) => fs.copyFile(fileURLToPath(file.uri), await makeRoomFor(path)),
    download: (request) =>
      resumeDownload(request, {
        keptBytes: sizeOf(locate(request.path)) ?? 0,
        empty: async () => fs.writeFile(await makeRoomFor(request.path), ''),
        append: (bytes) => fs.appendFile(locate(request.path), bytes),
      }),
  };
}

function sizeOf(fullPath: string): number | null {
  return statSync(fullPath, { throwIfNoEntry: false })?.size ?? null;
}
