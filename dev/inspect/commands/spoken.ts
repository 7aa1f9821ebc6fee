import { z } from 'zod';
import { spokenForm } from '../../../src/speech/spoken/spokenForm';
import { splitWords } from '../../../src/utils/words';
import { readInputFile } from '../readInputFile';

const segmentsSchema = z.array(
  z.object({
    language: z.string(),
    kind: z.enum(['heading', 'body']).default('body'),
    text: z.string(),
  }),
);

/** Prints what the voice will say for each segment in a JSON file. */
export async function run([path]: string[]): Promise<void> {
  if (!path) throw new Error('Usage: inspect spoken FILE (a JSON array of {language, kind, text})');
  const segments = await readInputFile(path, (json) => segmentsSchema.parse(JSON.parse(json)));

  const said = segments.map(({ language, kind, text }) =>
    spokenForm(splitWords(text), { language, kind, respellings: new Map() })
      .map(({ spoken }) => spoken)
      .filter(Boolean)
      .join(' '),
  );
  console.log(JSON.stringify(said, null, 2));
}
