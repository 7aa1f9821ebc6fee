import { readEpub } from '../../../src/books/epub/readEpub';
import { narratedChapters } from '../../../src/books/narratedChapters';
import { buildEpub } from '../../support/epubs';

const IDLE_JOB = { report() {}, async breathe() {} };

const textsOf = (blocks, skipped) =>
  blocks.filter((block) => block.text && block.skipped === skipped).map((block) => block.text);

export async function readBook(book) {
  const manuscript = await readEpub(await buildEpub(book), IDLE_JOB);
  const chapters = narratedChapters(manuscript.chapters);
  const blocks = chapters.flatMap((chapter) => chapter.blocks);
  return {
    ...manuscript,
    blocks,
    titles: chapters.map((chapter) => chapter.title),
    saidByChapter: chapters.map((chapter) => textsOf(chapter.blocks, false)),
    said: textsOf(blocks, false),
    skipped: textsOf(blocks, true),
  };
}

/** A book of these files, with no contents. */
export function readHtml(...files) {
  return readBook({ chapters: files.map((html) => ({ html })) });
}
