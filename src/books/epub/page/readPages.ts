import { Parser } from 'htmlparser2';
import type { ImportJob } from '../../manuscript';
import type { Archive } from '../container/archive';
import type { ManifestItem, PackageFile } from '../container/packageFile';
import { readEncryptedPaths } from '../container/protection';
import { LIMITS, locked, tooMuchMarkup, unpacksTooLarge } from '../refusals';
import { createRoleFinder } from './elementRoles';
import { Looks } from './looks';
import type { BookMarkup } from './openElement';
import type { Page } from './markedBlock';
import { PageReader } from './pageReader';

const CHARS_PER_BREATH = 16_000;
/** Larger stylesheets hold embedded fonts rather than rules. */
const MAX_STYLESHEET_BYTES = 100_000;

export function isTextItem({ mediaType, path }: ManifestItem): boolean {
  return /html|xml|oeb1-document/.test(mediaType) || /\.x?html?$/.test(path);
}

/** Every file of the spine that can hold text, in order. */
export async function readPages(
  archive: Archive,
  { spine, manifest }: PackageFile,
  job: ImportJob,
): Promise<Page[]> {
  const encryptedPaths = await readEncryptedPaths(archive);
  if (spine.some((item) => encryptedPaths.has(item.path))) throw locked();

  const paths = spine
    .filter(isTextItem)
    .map((item) => item.path)
    .filter(archive.has);
  const totalBytes = paths.reduce((sum, path) => sum + archive.claimedBytes(path), 0);
  if (totalBytes > LIMITS.unpackedBytes) throw unpacksTooLarge();

  const book: BookMarkup = {
    roleOf: createRoleFinder(),
    looks: new Looks(),
    noteAddresses: new Set(),
  };
  const stylesheets = manifest.filter((item) => item.mediaType === 'text/css');
  for (const path of new Set(stylesheets.map((item) => item.path))) {
    if (
      archive.has(path) &&
      !encryptedPaths.has(path) &&
      archive.claimedBytes(path) <= MAX_STYLESHEET_BYTES
    ) {
      // Not `readText`: a comment or a font's name in an old encoding does no harm.
      book.looks.addStylesheet(new TextDecoder().decode(await archive.readBytes(path)));
    }
  }

  const pages: Page[] = [];
  let readBytes = 0;
  let paragraphCount = 0;
  for (const path of paths) {
    const page = await parsePage(book, path, await archive.readText(path), job);
    paragraphCount += page.blocks.length;
    if (paragraphCount > LIMITS.paragraphs) throw tooMuchMarkup();
    pages.push(page);
    readBytes += archive.claimedBytes(path);
    job.report(readBytes / Math.max(1, totalBytes));
  }
  return pages;
}

async function parsePage(
  book: BookMarkup,
  path: string,
  markup: string,
  job: ImportJob,
): Promise<Page> {
  const page: Page = { path, title: '', blocks: [], trailingAnchors: [], firstPicturePath: null };
  const parser = new Parser(new PageReader(book, page), {
    recognizeSelfClosing: true,
    recognizeCDATA: true,
  });
  for (let start = 0; start < markup.length; start += CHARS_PER_BREATH) {
    parser.write(markup.slice(start, start + CHARS_PER_BREATH));
    await job.breathe();
  }
  parser.end();
  return page;
}
