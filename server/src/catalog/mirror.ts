import { pipeline, Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { ReadableStream } from 'node:stream/web';
import { extract } from 'tar-stream';
import unbzip2 from 'unbzip2-stream';
import { readRecord } from './rdf';
import type { CatalogRecord, CatalogSource } from './source';

const FILE_TIMEOUT_MS = 60_000;
const FEED_TIMEOUT_MS = 60 * 60_000;
// The feed also has a `test` folder, which repeats a real book's number.
const RECORD_PATH = /(^|\/)\d+\/pg\d+\.rdf$/;
const FILE_ENDINGS = { epub: 'epub', cover: 'cover.medium.jpg' };

/** A mirror of Project Gutenberg's `cache/epub` folder. */
export function createMirrorSource(
  settings: { CATALOG_MIRROR_URL: string; CATALOG_FEED_URL?: string },
  fileTimeoutMs = FILE_TIMEOUT_MS,
): CatalogSource {
  const mirrorUrl = settings.CATALOG_MIRROR_URL;
  return {
    records: () => readFeed(settings.CATALOG_FEED_URL ?? `${mirrorUrl}/feeds/rdf-files.tar.bz2`),
    file: (id, kind) =>
      fetchBody(`${mirrorUrl}/${id}/pg${id}.${FILE_ENDINGS[kind]}`, fileTimeoutMs),
  };
}

async function fetchBody(url: string, timeoutMs: number): Promise<ReadableStream | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (response.status === 200) return response.body as ReadableStream;

  await response.body?.cancel();
  if (response.status === 404) return null;
  throw new Error(`The mirror answered ${response.status}`);
}

async function* readFeed(feedUrl: string): AsyncGenerator<CatalogRecord> {
  const feed = await fetchBody(feedUrl, FEED_TIMEOUT_MS);
  if (!feed) throw new Error(`There is no feed at ${feedUrl}`);

  const entries = extract();
  // A failure at any stage destroys `entries`, so the loop below throws it.
  pipeline(Readable.fromWeb(feed), unbzip2(), entries, () => {});
  try {
    for await (const entry of entries) {
      const xml = await text(entry);
      const record = RECORD_PATH.test(entry.header.name) ? readRecord(xml) : null;
      if (record) yield record;
    }
  } catch (cause) {
    throw new Error('The feed is damaged or was cut off', { cause });
  }
}
