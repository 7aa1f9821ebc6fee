import { Readable } from 'node:stream';
import type { CatalogSource } from '../../../server/src/catalog/source';
import { bindEpub } from './bindEpub';
import { drawCover } from './drawCover';
import { SAMPLE_BOOKS } from './sampleBooks';

/** Stands in for Project Gutenberg, with short texts of our own by invented authors. */
export const sampleMirror: CatalogSource = {
  async *records() {
    for (const [rank, book] of SAMPLE_BOOKS.entries()) {
      yield {
        id: book.id,
        title: book.title,
        authors: [book.author],
        aliases: [],
        languages: [book.language],
        downloads: SAMPLE_BOOKS.length - rank,
        deathYear: null,
        isErotica: false,
      };
    }
  },
  async file(id, kind) {
    const book = SAMPLE_BOOKS.find((sample) => sample.id === id);
    if (!book) return null;
    const cover = drawCover(book);
    return Readable.from([kind === 'cover' ? cover : await bindEpub(book, cover)]);
  },
};
