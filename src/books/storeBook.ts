import { insertBook } from '../db/books';
import { insertChapter } from '../db/chapters';
import type { Database } from '../db/database';
import { insertSearchText } from '../db/searchTexts';
import { insertPackedSegments, packSegments } from '../db/segments';
import type { Book, Chapter } from '../types/book';
import type { FileStore } from '../types/files';
import { countWords } from '../utils/words';
import { bookFolder } from './bookPaths';
import type { ImportJob, ManuscriptChapter } from './manuscript';
import { searchTextOf } from './search/searchBook';
import { segmentChapter } from './sentences/segmentChapter';

/** A whole book can be one chapter, so the thread breathes after each batch. */
const SEGMENTS_PER_BATCH = 250;

interface Storage {
  db: Database;
  files: FileStore;
}

interface ChapterRows {
  chapter: Chapter;
  packedSegments: string[];
  searchText: string;
}

/** Stores the book whole or not at all. The slow work comes first, to keep the transaction short. */
export async function storeBook(
  { db, files }: Storage,
  { book, checksum, chapters }: { book: Book; checksum: string; chapters: ManuscriptChapter[] },
  job: ImportJob,
): Promise<void> {
  const rows: ChapterRows[] = [];
  for (const [index, chapter] of chapters.entries()) {
    rows.push(await prepareChapter(files, book, index, chapter, job));
    job.report(rows.length / chapters.length);
  }
  await job.breathe();

  await db.transaction(async (sql) => {
    await insertBook(sql, book, checksum);
    for (const { chapter, packedSegments, searchText } of rows) {
      await insertChapter(sql, chapter);
      for (const packed of packedSegments) await insertPackedSegments(sql, chapter.id, packed);
      await insertSearchText(sql, chapter.id, searchText);
    }
  });
}

async function prepareChapter(
  files: FileStore,
  book: Book,
  index: number,
  { title, blocks }: ManuscriptChapter,
  job: ImportJob,
): Promise<ChapterRows> {
  const { text, segments } = await segmentChapter(blocks, book.language, job.breathe);
  const chapter: Chapter = {
    id: `${book.id}-${index}`,
    bookId: book.id,
    index,
    title: title || book.title,
    textPath: `${bookFolder(book.id)}/${index}.txt`,
    wordCount: 0,
    segmentCount: segments.length,
    narratedCount: 0,
  };
  await files.write(chapter.textPath, text);

  const packedSegments: string[] = [];
  const searchTexts: string[] = [];
  for (let start = 0; start < segments.length; start += SEGMENTS_PER_BATCH) {
    const batch = segments.slice(start, start + SEGMENTS_PER_BATCH);
    const narrated = batch.filter((segment) => !segment.skipped);
    chapter.narratedCount += narrated.length;
    chapter.wordCount += countWords(narrated.map((segment) => segment.text).join(' '));
    packedSegments.push(packSegments(batch));
    searchTexts.push(searchTextOf(batch));
    await job.breathe();
  }
  return { chapter, packedSegments, searchText: searchTexts.join('\n') };
}
