import type { OutlineEntry } from '../../types/pdf';
import { cleanText } from '../cleanText';

const PAGES_IN_A_BLOCK = 10;
const DIVISION =
  /^(?:part|book|volume|teil|buch|partie|livre|tome|parte|libro|часть|книга|том)\s|^第.{1,3}[部卷篇]/i;
const LONGEST_CHAPTER_PAGES = 60;
// Scanners and merging tools add a bookmark for every page or file.
const MACHINE_LABEL =
  /^(?:page|p\.|seite|scan|img|image)[\s_-]*\d+$|^0\d{2,}$|\.(?:tiff?|jpe?g|png)$/i;

type Target = NonNullable<OutlineEntry['target']>;

export interface ChapterStart extends Target {
  title: string;
}

interface Bookmark extends ChapterStart {
  children: Bookmark[];
}

/** Where chapters start, in page order: by the outline, or else every ten pages. */
export function planChapters(outline: OutlineEntry[], pageCount: number): ChapterStart[] {
  const chapters = chooseLevel(toBookmarks(outline, pageCount), pageCount, true);
  const isUseful = chapters.length > (pageCount > PAGES_IN_A_BLOCK ? 1 : 0);
  return isUseful ? chapters : blocksOfPages(pageCount);
}

function toBookmarks(entries: OutlineEntry[], pageCount: number): Bookmark[] {
  return entries
    .flatMap(({ title: label, target, children: nested }) => {
      const title = cleanText(label);
      const children = toBookmarks(nested, pageCount);
      const isUsable =
        target && target.pageIndex < pageCount && title && !MACHINE_LABEL.test(title);
      return isUsable ? [{ ...target, title, children }] : children;
    })
    .sort((one, other) => one.pageIndex - other.pageIndex);
}

/** Opens up the entries that hold chapters, such as the book's title and its parts. */
function chooseLevel(bookmarks: Bookmark[], endPage: number, isTop: boolean): ChapterStart[] {
  return bookmarks.flatMap(({ children, ...start }, index) => {
    const nextPage = bookmarks[index + 1]?.pageIndex ?? endPage;
    const pages = nextPage - start.pageIndex;
    const isWholeBook = isTop && pages > 0.8 * endPage;
    const holdsChapters =
      isWholeBook || DIVISION.test(start.title) || pages > LONGEST_CHAPTER_PAGES;
    return holdsChapters ? [start, ...chooseLevel(children, nextPage, isWholeBook)] : [start];
  });
}

function blocksOfPages(pageCount: number): ChapterStart[] {
  return Array.from({ length: Math.ceil(pageCount / PAGES_IN_A_BLOCK) }, (_, block) => {
    const first = block * PAGES_IN_A_BLOCK + 1;
    const last = Math.min(pageCount, first + PAGES_IN_A_BLOCK - 1);
    const title = first === last ? `Page ${first}` : `Pages ${first}–${last}`;
    return { title, pageIndex: first - 1, x: null, y: null };
  });
}
