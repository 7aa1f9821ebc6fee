import { BYTES_PER_MB } from '../../fileFormat';
import { ImportError } from '../../importError';
import type { Manuscript } from '../../manuscript';
import type { Page } from '../page/markedBlock';
import { pathKey, pathOf } from './addresses';
import type { Archive } from './archive';
import type { ManifestItem, PackageFile } from './packageFile';
import { hasWord } from './xml';

const MAX_COVER_BYTES = 10 * BYTES_PER_MB;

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
  const item = findCover(packageFile, pages);
  const extension = item && EXTENSIONS.get(item.mediaType);
  if (!extension || archive.claimedBytes(item.path) > MAX_COVER_BYTES) return null;
  try {
    return { bytes: await archive.readBytes(item.path), extension };
  } catch (error) {
    // A missing or broken picture is no reason to refuse the text.
    if (error instanceof ImportError) return null;
    throw error;
  }
}

function findCover(
  { manifest, coverId, coverPagePath }: PackageFile,
  pages: Page[],
): ManifestItem | undefined {
  const pictures = manifest.filter((item) => EXTENSIONS.has(item.mediaType));
  const coverPage =
    pages.find((page) => page.path === pathOf(coverPagePath ?? '')) ??
    (pages[0]?.blocks.length === 0 ? pages[0] : undefined);

  return (
    pictures.find((item) => hasWord(item.properties, 'cover-image')) ??
    pictures.find(
      (item) => coverId && (item.id === coverId || item.path.endsWith(pathKey(coverId))),
    ) ??
    pictures.find((item) => item.path === (coverPage?.firstPicturePath ?? coverPagePath)) ??
    pictures.find((item) => /(^|[^a-z])(front)?cover[^/]*$/.test(item.path))
  );
}
