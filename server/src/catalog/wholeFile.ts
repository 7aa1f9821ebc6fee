import type { BookFileKind } from './source';

// The app refuses larger books.
const MAX_FILE_BYTES = 200 * 1024 ** 2;
const TAIL_BYTES = 1024;

// How a zip and a JPEG begin, and the marker that each has at or near its end.
const SIGNATURES = {
  epub: { start: Buffer.from('504b0304', 'hex'), end: Buffer.from('504b0506', 'hex') },
  cover: { start: Buffer.from('ffd8ff', 'hex'), end: Buffer.from('ffd9', 'hex') },
};

/**
 * Passes the bytes on, and throws unless they made a whole file of that kind. A mirror may answer
 * 200 with an error page, or with a copy that was cut short before it got there.
 */
export async function* requireWholeFile(
  chunks: AsyncIterable<Uint8Array>,
  kind: BookFileKind,
): AsyncGenerator<Uint8Array> {
  const { start, end } = SIGNATURES[kind];
  let head = Buffer.alloc(0);
  let tail = Buffer.alloc(0);
  let byteCount = 0;

  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > MAX_FILE_BYTES) throw new Error(`The ${kind} is over 200 MB`);
    if (head.length < start.length) head = Buffer.concat([head, chunk]).subarray(0, start.length);
    tail = Buffer.concat([tail, chunk.subarray(-TAIL_BYTES)]).subarray(-TAIL_BYTES);
    yield chunk;
  }
  if (!head.equals(start) || !tail.includes(end)) throw new Error(`This is not a whole ${kind}`);
}
