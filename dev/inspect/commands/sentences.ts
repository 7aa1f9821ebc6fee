import { z } from 'zod';
import { segmentChapter } from '../../../src/books/sentences/segmentChapter';
import { readInputFile } from '../readInputFile';

const paragraphsSchema = z.array(z.object({ language: z.string(), text: z.string() }));

/** Prints the segments of each paragraph in a JSON file. */
export async function run([path]: string[]): Promise<void> {
  if (!path) throw new Error('Usage: inspect sentences FILE (a JSON array of {language, text})');
  const paragraphs = await readInputFile(path, (json) => paragraphsSchema.parse(JSON.parse(json)));

  const chapters = await Promise.all(
    paragraphs.map(({ language, text }) =>
      segmentChapter([{ kind: 'paragraph', text, skipped: false }], language, async () => {}),
    ),
  );
  const sentences = chapters.map(({ segments }) => segments.map(({ text }) => text));
  console.log(JSON.stringify(sentences, null, 2));
}
