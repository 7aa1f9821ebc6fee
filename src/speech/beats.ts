import type { SegmentEnding } from '../types/book';
import type { PrintedWord, PronouncedWord } from '../types/speech';
import { inAlphabet } from './alphabets';
import type { VoiceConfig } from './voiceConfig';

const MAX_BEAT_SYMBOLS = 60;
const RUNS = new RegExp(`\\S{1,${MAX_BEAT_SYMBOLS}}`, 'g');
const HAS_SOUND = /\p{L}/u;
const ENDS_CLAUSE = /[,.;:!?—…]\P{L}*$/u;
const STARTS_WITH_CLOSURE = /^[ˈˌ]?[ptkbdɡʈɖcɟʧʤʦʨꭧ]/;

/** One spoken word, the smallest thing we render. A printed word has none, one or several. */
export interface Beat {
  word: PrintedWord;
  /** A token id for each symbol, with the space that follows it. */
  symbols: number[];
  /** It ends in punctuation, where the voice pauses. */
  endsClause: boolean;
  /** It starts with the mouth closed, so a cut just before it falls in silence. */
  startsClosed: boolean;
}

/** The token ids of a text in the model's alphabet. A symbol that the model lacks is left out. */
export function symbolIds(text: string, tokenIds: VoiceConfig['tokenIds']): number[] {
  const ids: number[] = [];
  let index = 0;
  while (index < text.length) {
    const pair = text.slice(index, index + 2);
    const symbol = pair in tokenIds ? pair : text[index];
    if (symbol in tokenIds) ids.push(tokenIds[symbol]);
    index += symbol.length;
  }
  return ids;
}

/** None when the words have nothing to say. */
export function toBeats(
  words: PronouncedWord[],
  ending: SegmentEnding,
  { alphabet, tokenIds }: VoiceConfig,
): Beat[] {
  // A word to a line, since a word's last symbol may depend on the next word's first.
  const lines = words.map(({ phonemes }) => phonemes.replace(/\n/g, ' ')).join('\n');
  const spellings = inAlphabet(lines, alphabet).split('\n');

  const runs: { word: PrintedWord; text: string }[] = [];
  for (const [index, word] of words.entries()) {
    for (const text of spellings[index].match(RUNS) ?? []) {
      if (HAS_SOUND.test(text)) runs.push({ word, text });
      else if (runs.length > 0) runs[runs.length - 1].text += text;
    }
  }

  // Without a closing mark, as in a heading, a model clips the last word or mumbles after it.
  const closingMark = ending === 'clause' || ending === 'line' ? ',' : '.';
  return runs.map(({ word, text }, index) => {
    const endsClause = ENDS_CLAUSE.test(text);
    const atEnd = endsClause ? '' : closingMark;
    return {
      word,
      symbols: symbolIds(text + (index < runs.length - 1 ? ' ' : atEnd), tokenIds),
      endsClause,
      startsClosed: STARTS_WITH_CLOSURE.test(text),
    };
  });
}

export function symbolsOf(beats: Beat[]): number[] {
  return beats.flatMap((beat) => beat.symbols);
}

export function countSymbols(beats: Beat[]): number {
  return beats.reduce((count, beat) => count + beat.symbols.length, 0);
}
