import type { Library } from '../../../src/books/library';
import type { Chapter } from '../../../src/types/book';
import { fileAt, withScratchLibrary } from '../../scratchLibrary';

/** Imports each file as the app would, and prints a line of JSON that says what it became. */
export async function run(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new Error('Usage: inspect book FILE...');
  for (const path of paths) {
    const report = await withScratchLibrary((library) => describeFile(library, path));
    console.log(JSON.stringify(report));
  }
}

async function describeFile(library: Library, file: string): Promise<object> {
  const result = await library.add(await fileAt(file));
  if (result.kind === 'refused') {
    const { reason: outcome, message } = result;
    return { file, outcome, message, title: null, author: null, language: null, chapters: [] };
  }
  if (result.kind !== 'added') throw new Error(`${file}: ${result.kind}`);

  const { id, title, author, language, coverPath } = result.book;
  const chapters = await Promise.all(
    (await library.chapters(id)).map((chapter) => describeChapter(library, chapter)),
  );
  const hasCover = coverPath !== null;
  return { file, outcome: 'ok', message: null, title, author, language, hasCover, chapters };
}

async function describeChapter(library: Library, { id, title }: Chapter): Promise<object> {
  const segments = await library.segments(id);
  return {
    title,
    segments: segments.filter(({ skipped }) => !skipped).map(({ text }) => text),
    skipped: segments.filter(({ skipped }) => skipped).map(({ text }) => text),
  };
}
