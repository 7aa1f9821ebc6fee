import { type Page, type MarkedBlock, skipBlocks, textLength } from '../page/markedBlock';
import { isBoilerplateName, isTranscriberName } from '../sectionNames';
import { isHeading, isNamed, type Labels, sectionAt } from './sections';

/** Anything longer is more than a notice, whatever it is called. */
const LONGEST_NOTICE_CHARS = 3_500;
const EDGE_PAGES = 6;
const EDGE_BLOCKS = 200;

const WIKISOURCE_ABOUT_TITLE = /wsexport.about/i;
const WIKISOURCE_EXPORT_LINE =
  /^.{0,30}(Wikisource|Викитек|Вікіджерел|Wikiźród|Wikizdroj|[维維]基文[库庫]).{0,20}\b20\d\d.{0,12}$/;
const COPYRIGHT_SIGNS = [
  /©|\bcopyright (\(c\) )?\d{4}/i,
  /\bISBN\b/,
  /all rights reserved|tous droits réservés|alle rechte vorbehalten|todos los derechos|tutti i diritti|все права защищены/i,
  /no part of this (e?book|publication)|library of congress|licensed for your personal|creative commons/i,
];

/** Copyright pages, colophons and the notes of whoever digitised the book. */
export function skipNotices(blocks: MarkedBlock[], labels: Labels): void {
  blocks.forEach((block, index) => {
    const isNearEnd = index >= blocks.length - EDGE_BLOCKS;
    if (block.skipped || (index >= EDGE_BLOCKS && !isNearEnd && !labels.has(block))) return;

    const isTranscriberNote = isNamed(block, labels, isTranscriberName);
    const isNotice =
      isTranscriberNote ||
      (isNamed(block, labels, isBoilerplateName) && block.path !== blocks[index - 1]?.path);
    if (!isNotice) return;

    const section = sectionAt(
      blocks,
      labels,
      index,
      (next) => isTranscriberNote && isHeading(next),
    );
    if (textLength(section.filter((each) => !each.skipped)) <= LONGEST_NOTICE_CHARS)
      skipBlocks(section, 'boilerplate');
  });
}

/** Pages at either end of the book that no name gives away. */
export function skipNoticePages(pages: Page[]): void {
  for (const page of new Set([...pages.slice(0, EDGE_PAGES), ...pages.slice(-EDGE_PAGES)])) {
    if (WIKISOURCE_ABOUT_TITLE.test(page.title) || (pages.length > 1 && isCopyrightPage(page))) {
      skipBlocks(page.blocks, 'boilerplate');
    }
  }
  const titlePageEnd = pages[0]?.blocks.slice(-1) ?? [];
  skipBlocks(
    titlePageEnd.filter((block) => WIKISOURCE_EXPORT_LINE.test(block.text)),
    'boilerplate',
  );
}

function isCopyrightPage({ blocks }: Page): boolean {
  if (textLength(blocks) > LONGEST_NOTICE_CHARS) return false;
  const text = blocks.map((block) => block.text).join(' ');
  return COPYRIGHT_SIGNS.filter((sign) => sign.test(text)).length >= 2;
}
