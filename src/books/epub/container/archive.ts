import JSZip from 'jszip';
import { ImportError } from '../../importError';
import type { ImportJob } from '../../manuscript';
import { damaged, LIMITS, notUtf8, tooMuchMarkup, unpacksTooLarge } from '../refusals';
import { pathKey, unescaped } from './addresses';
import { listEntries, type ZipEntry } from './zipDirectory';

declare module 'jszip' {
  // In JSZip's manual, but missing from its types.
  interface JSZipObject {
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }
}

const BYTES_PER_BREATH = 16_384;

/** The files of a zip, by `pathKey`. Reading one that is not there refuses the book as damaged. */
export interface Archive {
  paths: string[];
  has(path: string): boolean;
  /** What the zip says the file unpacks to. */
  claimedBytes(path: string): number;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
}

export async function openArchive(bytes: Uint8Array, job: ImportJob): Promise<Archive> {
  const listed = await unlessDamaged(async () => listEntries(bytes));
  const entries = new Map<string, ZipEntry>();
  // Some programs name a file `a%20b`, just as its links are written. A file truly named `a b` wins.
  for (const entry of listed) entries.set(pathKey(unescaped(entry.name)), entry);
  for (const entry of listed) entries.set(pathKey(entry.name), entry);
  let bytesLeft = LIMITS.unpackedBytes;

  /** Claims can lie, so the bytes are counted as they come. */
  async function unpack(path: string, onChunk: (chunk: Uint8Array) => void): Promise<number> {
    const entry = entries.get(path);
    if (!entry) throw damaged();
    const allowedBytes = Math.min(bytesLeft, LIMITS.entryBytes);
    if (entry.claimedBytes > allowedBytes) throw unpacksTooLarge();

    let unpackedBytes = 0;
    await streamEntry(await loadEntry(entry, job), job, (chunk) => {
      unpackedBytes += chunk.length;
      if (unpackedBytes > entry.claimedBytes) throw damaged();
      onChunk(chunk);
    });
    bytesLeft -= unpackedBytes;
    return unpackedBytes;
  }

  return {
    paths: [...entries.keys()],
    has: (path) => entries.has(path),
    claimedBytes: (path) => entries.get(path)?.claimedBytes ?? 0,
    async readBytes(path) {
      const chunks: Uint8Array[] = [];
      const whole = new Uint8Array(await unpack(path, (chunk) => chunks.push(chunk)));
      let offset = 0;
      for (const chunk of chunks) {
        whole.set(chunk, offset);
        offset += chunk.length;
      }
      return whole;
    },
    async readText(path) {
      const decoder = new TextDecoder('utf-8', { fatal: true });
      const parts: string[] = [];
      await unpack(path, (chunk) => {
        try {
          parts.push(decoder.decode(chunk, { stream: true }));
        } catch {
          throw notUtf8();
        }
      });
      const text = parts.join('');
      if (hasTooManyTags(text)) throw tooMuchMarkup();
      return text;
    },
  };
}

/** Once parsed, a tag of four bytes takes hundreds, so the limits on size do not protect memory. */
function hasTooManyTags(markup: string): boolean {
  let tagCount = 0;
  for (let at = markup.indexOf('<'); at !== -1; at = markup.indexOf('<', at + 1)) {
    tagCount += 1;
    if (tagCount > LIMITS.tagsInEntry) return true;
  }
  return false;
}

/** A binary string is the one form that JSZip loads without walking it, and it can be built in steps. */
async function loadEntry(entry: ZipEntry, job: ImportJob): Promise<JSZip.JSZipObject> {
  const texts: string[] = [];
  for (const piece of await unlessDamaged(async () => entry.asOwnZip())) {
    for (let start = 0; start < piece.length; start += BYTES_PER_BREATH) {
      texts.push(
        Reflect.apply(String.fromCharCode, null, piece.subarray(start, start + BYTES_PER_BREATH)),
      );
      await job.breathe();
    }
  }
  const zip = await unlessDamaged(() =>
    JSZip.loadAsync(texts.join(''), { optimizedBinaryString: true }),
  );
  const [file] = Object.values(zip.files);
  if (!file) throw damaged();
  return file;
}

async function unlessDamaged<Result>(read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw error instanceof ImportError ? error : damaged();
  }
}

/** Left alone, JSZip unpacks a whole entry in microtasks, which hold React Native's JS thread. */
function streamEntry(
  entry: JSZip.JSZipObject,
  job: ImportJob,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    let handled = Promise.resolve();
    let waitingChunks = 0;

    async function handle(chunk: Uint8Array): Promise<void> {
      onChunk(chunk);
      await job.breathe();
      waitingChunks -= 1;
      if (waitingChunks === 0) stream.resume();
    }

    stream
      .on('data', (chunk) => {
        stream.pause();
        waitingChunks += 1;
        handled = handled.then(() => handle(chunk));
        handled.catch(reject);
      })
      .on('error', () => reject(damaged()))
      .on('end', () => resolve(handled))
      .resume();
  });
}
