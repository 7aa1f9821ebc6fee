import { join } from 'node:path';

import type { AlphabeticDescription } from '../../src/speech/pronunciation/alphabeticPronouncer';
import { openPack } from '../../src/speech/pronunciation/openPack';
import { openWordReader } from '../../src/speech/pronunciation/wordReader';
import { buildWordReader, type WordReaderSize } from './buildWordReader';
import { readCorpus } from './corpus';
import { createTranscriber } from './espeak';
import { phonemeError } from './phonemeError';
import { RECIPES, type Recipe } from './recipes';
import { trainContextModel } from './trainContextModel';
import { writePackFile } from './writePackFile';

const CACHE_FOLDER = '.data/packs';
const FULL_SIZE: WordReaderSize = { tableBits: 20, storedWords: 30_000 };
const GUEST_SIZE: WordReaderSize = { tableBits: 17, storedWords: 0 };
const GUEST_WORDS = 25_000;

/** A small English reader, for the Latin words in a language that has a script of its own. */
export function buildGuestEnglish(textFolder: string, recipe: Recipe): Uint8Array {
  const { words } = readCorpus(join(textFolder, recipe.language), recipe.letters);
  const transcribe = createTranscriber(recipe.espeakVoice, CACHE_FOLDER);
  return buildWordReader(words.slice(0, GUEST_WORDS), transcribe, GUEST_SIZE);
}

export function buildAlphabeticPack(
  textFolder: string,
  recipe: Recipe,
): { bytes: Uint8Array; heldOutError: number } {
  const corpus = readCorpus(join(textFolder, recipe.language), recipe.letters);
  const transcribe = createTranscriber(recipe.espeakVoice, CACHE_FOLDER);
  const words = buildWordReader(corpus.words, transcribe, FULL_SIZE);
  const reader = openWordReader(words);
  const { changes, weights } = trainContextModel(corpus.clauses, transcribe, reader);

  const sections: Record<string, ArrayBufferView> = { words, weights };
  // eSpeak reads Latin words in these languages as British English, so the voices know that.
  if (!reader.canRead('a')) sections.englishWords = buildGuestEnglish(textFolder, RECIPES['en-gb']);

  const { oneLetterWords, englishAccent } = recipe;
  const bytes = writePackFile<AlphabeticDescription>(
    { kind: 'alphabetic', oneLetterWords, englishAccent, changes },
    sections,
  );
  return { bytes, heldOutError: phonemeError(openPack(bytes), corpus.heldOut, transcribe) };
}
