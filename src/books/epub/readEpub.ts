import { ImportError } from '../importError';
import type { ImportJob, Manuscript } from '../manuscript';
import { cutChapters } from './chapters/cutChapters';
import { placeLabels } from './chapters/placeLabels';
import { pathOf } from './container/addresses';
import { type Archive, openArchive } from './container/archive';
import { type ContentsEntry, readContents } from './container/contents';
import { readCover } from './container/cover';
import { type PackageFile, readPackageFile } from './container/packageFile';
import { hasLicenceFile } from './container/protection';
import { chooseNarration } from './narration/chooseNarration';
import { narratedLength, type Page } from './page/markedBlock';
import { isTextItem, readPages } from './page/readPages';
import { garbledNames, locked, missingChapters, onlyPictures } from './refusals';
import { isContentsName, isCoverName } from './sectionNames';

/** A comic's credits come to less than this for each of its pictures. */
const CREDIT_CHARS_PER_PICTURE = 10;
const LONGEST_CREDITS_PAGE_CHARS = 1_500;
const FEWEST_COMIC_PAGES = 8;

export async function readEpub(bytes: Uint8Array, job: ImportJob): Promise<Manuscript> {
  const archive = await openArchive(bytes, job);
  try {
    return await readArchive(archive, job);
  } catch (error) {
    // Kobo encrypts its pages without listing them, so they only look damaged.
    const isUnreadable = error instanceof ImportError && error.outcome === 'unreadable';
    throw isUnreadable && hasLicenceFile(archive) ? locked() : error;
  }
}

async function readArchive(archive: Archive, job: ImportJob): Promise<Manuscript> {
  const packageFile = await readPackageFile(archive, job);
  const pages = await readPages(archive, packageFile, job);
  const contents = await readContents(archive, packageFile.manifest, job);
  if (lacksChapters(archive, packageFile, contents)) {
    throw archive.paths.some((path) => path.includes('\uFFFD'))
      ? garbledNames()
      : missingChapters();
  }

  await job.breathe();
  const labels = placeLabels(pages, contents);
  const blocks = await chooseNarration(pages, labels, packageFile, job);
  await job.breathe();
  if (isPictureBook(packageFile, pages, narratedLength(blocks))) throw onlyPictures();
  await job.breathe();

  const chapters = cutChapters(blocks, labels, packageFile.isFixedLayout);
  await job.breathe();
  return { ...packageFile.metadata, chapters, cover: await readCover(archive, packageFile, pages) };
}

/** Editors leave deleted covers and adverts in the spine. A chapter that the contents offer is another matter. */
function lacksChapters(
  archive: Archive,
  { spine }: PackageFile,
  contents: ContentsEntry[],
): boolean {
  const missing = new Set(spine.map((item) => item.path).filter((path) => !archive.has(path)));
  return (
    missing.size === spine.length ||
    contents.some(
      ({ address, label }) =>
        missing.has(pathOf(address)) && !isCoverName(label) && !isContentsName(label),
    )
  );
}

function isPictureBook({ spine }: PackageFile, pages: Page[], narratedChars: number): boolean {
  const pictureCount =
    spine.filter((item) => !isTextItem(item)).length +
    pages.filter((page) => page.firstPicturePath !== null && narratedLength(page.blocks) === 0)
      .length;
  if (narratedChars === 0) return pictureCount > 0;
  const textPageCount = pages.filter((page) => narratedLength(page.blocks) > 0).length;
  const isOnlyCredits =
    narratedChars < pictureCount * CREDIT_CHARS_PER_PICTURE ||
    (textPageCount === 1 && narratedChars < LONGEST_CREDITS_PAGE_CHARS);
  return pictureCount >= FEWEST_COMIC_PAGES && isOnlyCredits;
}
