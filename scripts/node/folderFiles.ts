import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import { dirname, resolve, sep } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import axios from 'axios';
import type { DownloadRequest, FileStore } from '../../src/types/files';
import { RefusedError, stopIfCancelled } from '../../src/utils/errors';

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
    async download(request) {
      try {
        await downloadRest(request, await makeRoomFor(request.path));
      } finally {
        stopIfCancelled(request.signal);
      }
    },
  };
}

function sizeOf(fullPath: string): number | null {
  return statSync(fullPath, { throwIfNoEntry: false })?.size ?? null;
}

async function downloadRest(request: DownloadRequest, fullPath: string): Promise<void> {
  const keptBytes = sizeOf(fullPath) ?? 0;
  const response = await axios.get<Readable>(request.url, {
    headers: { ...request.headers, ...(keptBytes > 0 && { range: `bytes=${keptBytes}-` }) },
    responseType: 'stream',
    signal: request.signal,
    validateStatus: null,
  });
  if (response.status >= 400) {
    response.data.destroy();
    throw new RefusedError(response.status);
  }

  const resumed = response.status === 206;
  let receivedBytes = resumed ? keptBytes : 0;
  const length = response.headers['content-length'];
  const totalBytes = length ? receivedBytes + Number(length) : null;
  const saved = pipeline(
    response.data,
    createWriteStream(fullPath, { flags: resumed ? 'a' : 'w' }),
  );
  response.data.on('data', (chunk: Uint8Array) => {
    receivedBytes += chunk.length;
    request.onProgress(receivedBytes, totalBytes);
  });
  await saved;
}
