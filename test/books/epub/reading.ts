import { readEpub } from '../../../src/books/epub/readEpub';
import { narratedChapters } from '../../../src/books/narratedChapters';
import { buildEpub } from '../../support/epubs';
import { idleJob } from '../idleJob';

const textsOf = (blocks, skipped) =>
  blocks.filter((block) => block.text && block.skipped === skipped).map((block) => block.text);

export async function readZip(zip) {
  const manuscript = await readEpub(await zip, idleJob);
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

export function readBook(book) {
  return readZip(buildEpub(book));
}

/** A book of these files, with no contents. */
export function readHtml(...files) {
  return readBook({ chapters: files.map((html) => ({ html })) });
}
