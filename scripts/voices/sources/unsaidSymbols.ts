import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { inAlphabet } from '../../../src/speech/alphabets';
import type { AlphabeticDescription } from '../../../src/speech/pronunciation/alphabeticPronouncer';
import { readPackFile } from '../../../src/speech/pronunciation/packFile';
import type { PackId } from '../../../src/speech/pronunciation/pronouncer';
import type { WordReaderDescription } from '../../../src/speech/pronunciation/wordReader';
import { packPath } from '../voiceFiles';
import type { ModelConfig } from './source';

/** A word survives the loss of a mark that shades a sound, or of an h in a language that has none. */
const DISPENSABLE = /[\p{M}ːʲ^h-]/u;
const LEXICON_VALUES = /(?<=\t).+/g;

interface UnsaidSymbols {
  /** Without these, some words would have a hole in them. */
  missing: string[];
  dispensable: string[];
}

function phonemesOfReader(bytes: Uint8Array): string {
  const { description, sections } = readPackFile<WordReaderDescription>(bytes);
  const { lexiconAlphabet, letterNames, letterSounds } = description;
  const lexicon = Array.from(sections.lexicon, (place) => lexiconAlphabet[place]).join('');
  return [lexicon.match(LEXICON_VALUES), Object.values(letterNames), Object.values(letterSounds)]
    .flat(2)
    .join(' ');
}

/** Of the Chinese and Japanese packs, whose own sounds come from fixed tables, only the English. */
function phonemesOfPack(pack: PackId): string {
  const bytes = gunzipSync(readFileSync(packPath(pack)));
  const { description, sections } = readPackFile<Partial<AlphabeticDescription>>(bytes);
  const readers = [sections.words, sections.englishWords].filter(Boolean);
  const formsInContext = Object.values(description.changes ?? {}).flat();
  return [...readers.map(phonemesOfReader), ...formsInContext].join(' ');
}

/** Of all the symbols that a pack can produce, those that a model has no token for. */
export function unsaidSymbols(pack: PackId, { alphabet, tokenIds }: ModelConfig): UnsaidSymbols {
  const symbols = new Set(inAlphabet(phonemesOfPack(pack), alphabet));
  const unsaid = [...symbols].filter((symbol) => !(symbol in tokenIds));
  return {
    missing: unsaid.filter((symbol) => !DISPENSABLE.test(symbol)),
    dispensable: unsaid.filter((symbol) => DISPENSABLE.test(symbol)),
  };
}
