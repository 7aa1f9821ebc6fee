import type { SegmentKind } from '../../types/book';
import type { PrintedWord, SpokenWord } from '../../types/speech';
import { hasWords } from '../../utils/words';
import { plainCharacters, speakableCharacters } from './characters';
import { languageFor } from './languages';
import { respell } from './respell';
import { sayToken } from './sayToken';
import { tokenize } from './tokenize';

interface SpokenFormOptions {
  /** The segment that the words are from. Only its line breaks matter. */
  text?: string;
  language: string;
  kind: SegmentKind;
  /** How the listener wants words said, keyed by `wordKey`. */
  respellings: ReadonlyMap<string, string>;
}

/**
 * What a narrator says for each printed word of a segment: letters and the punctuation that shapes
 * speech, and never a digit. A capital that stands alone is a letter to be spelled.
 */
export function spokenForm(words: PrintedWord[], options: SpokenFormOptions): SpokenWord[] {
  const reading = { language: languageFor(options.language), kind: options.kind };
  const texts = words.map(({ text }, index) =>
    plainCharacters(respell(text, options.respellings, index === words.length - 1)),
  );

  const tokensByWord = tokenize(texts, reading.language);
  tokensByWord.forEach(([first], index) => {
    first.startsLine = options.text?.[words[index].offset - 1] === '\n';
  });
  for (const token of tokensByWord.flat()) token.said ??= sayToken(token, reading);

  const spoken = tokensByWord.map((tokens) =>
    speakableCharacters(tokens.map(({ lead, said, trail }) => lead + said + trail).join(' ')),
  );
  const saysAnything = spoken.some(hasWords);
  return words.map((word, index) => ({ ...word, spoken: saysAnything ? spoken[index] : '' }));
}
