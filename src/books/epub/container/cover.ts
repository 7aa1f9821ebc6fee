import { MEBIBYTE } from '../../fileFormat';
import { ImportError } from '../../importError';
import type { Manuscript } from '../../manuscript';
import type { Page } from '../page/markedBlock';
import { pathKey, pathOf, resolveLink } from './addresses';
import type { Archive } from './archive';
import type { ManifestItem, PackageFile } from './packageFile';
import { findAll, hasWord, parseXml } from './xml';

const MAX_COVER_BYTES = 10 * MEBIBYTE;
const MAX_FRAME_BYTES = 50_000;
const SVG = 'image/svg+xml';

const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['image/jpg', 'jpg'],
  ['image/png', 'png'],
  ['image/gif', 'gif'],
  ['image/webp', 'webp'],
]);

export async function readCover(
  archive: Archive,
  packageFile: PackageFile,
  pages: Page[],
): Promise<Manuscript['cover']> {
  const cover = findCover(packageFile, pages);
  try {
    const item =
      cover?.mediaType === SVG ? await pictureInside(cover, archive, packageFile) : cover;
    const extension = item && EXTENSIONS.get(item.mediaType);
    if (!extension || archive.claimedBytes(item.path) > MAX_COVER_BYTES) return null;
    return { bytes: await archive.readBytes(item.path), extension };
  } catch (error) {
    // A missing or broken picture is no reason to refuse the text.
    if (error instanceof ImportError) return null;
    throw error;
  }
}

/** An SVG cover is mostly a frame that scales a picture to the screen. */
async function pictureInside(
  svg: ManifestItem,
  archive: Archive,
  { manifest }: PackageFile,
): Promise<ManifestItem | undefined> {
  if (archive.claimedBytes(svg.path) > MAX_FRAME_BYTES) return undefined;
  const root = parseXml(await archive.readText(svg.path));
  const href = root && findAll(root, 'image')[0]?.attributes.href;
  return manifest.find((item) => href && item.path === resolveLink(svg.path, href));
}

function findCover(
  { manifest, coverId, coverPagePath }: PackageFile,
  pages: Page[],
): ManifestItem | undefined {
  const pictures = manifest.filter((item) => EXTENSIONS.has(item.mediaType));
  const drawings = manifest.filter((item) => item.mediaType === SVG);
  const coverPage =
    pages.find((page) => page.path === pathOf(coverPagePath ?? '')) ??
    (pages[0]?.blocks.length === 0 ? pages[0] : undefined);

  return (
    pictures.find((item) => hasWord(item.properties, 'cover-image')) ??
    pictures.find(
      (item) => coverId && (item.id === coverId || item.path.endsWith(pathKey(coverId))),
    ) ??
    pictures.find((item) => item.path === (coverPage?.firstPicturePath ?? coverPagePath)) ??
    pictures.find((item) => /(^|[^a-z])(front)?cover[^/]*$/.test(item.path)) ??
    drawings.find((item) => hasWord(item.properties, 'cover-image') || item.id === coverId)
  );
}
