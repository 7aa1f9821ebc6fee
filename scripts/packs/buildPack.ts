import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AlphabeticDescription } from '../../src/speech/pronunciation/alphabeticPronouncer';
import { openPack } from '../../src/speech/pronunciation/openPack';
import type { PackId } from '../../src/speech/pronunciation/pronouncer';
import { openWordReader } from '../../src/speech/pronunciation/wordReader';
import { PROJECT_ROOT } from '../voices/folders';
import { buildChinese } from './buildChinese';
import { buildJapanese } from './buildJapanese';
import { buildWordReader, type WordReaderSize } from './buildWordReader';
import { readCorpus } from './corpus';
import { englishReadings } from './englishReadings';
import { createTranscriber } from './espeak';
import { phonemeError } from './phonemeError';
import { RECIPES, type Recipe } from './recipes';
import { trainContextModel } from './trainContextModel';
import { writePackFile, type PackContents } from './writePackFile';

const CACHE_FOLDER = join(PROJECT_ROOT, '.data/packs');
const IRREGULAR_SIZE: WordReaderSize = {
  tableBits: 20,
  learnedWords: Infinity,
  storedWords: 30_000,
};
const REGULAR_SIZE: WordReaderSize = { tableBits: 19, learnedWords: 50_000, storedWords: 30_000 };
const GUEST_SIZE: WordReaderSize = { tableBits: 17, learnedWords: Infinity, storedWords: 0 };
const GUEST_WORDS = 25_000;

/** The English in which the voices of each other script have heard Latin words. */
const GUEST_ENGLISH: Partial<Record<PackId, Recipe>> = {
  ru: RECIPES['en-gb'],
  hi: RECIPES['en-gb'],
  zh: RECIPES['en-us'],
  ja: RECIPES['en-us'],
};

interface BuiltPack {
  bytes: Uint8Array;
  /** Only for packs that learn from eSpeak. */
  heldOutError?: number;
}

/** Adds the sources' licence notices, which must travel with each copy, and any guest English. */
function finishPack(id: PackId, textFolder: string, contents: PackContents<unknown>): Uint8Array {
  const sections = { ...contents.sections };
  const languages = [id.split('-')[0]];
  const guest = GUEST_ENGLISH[id];
  if (guest) {
    const { words } = readCorpus(join(textFolder, guest.language), guest.letters);
    const transcribe = createTranscriber(guest.espeakVoice, CACHE_FOLDER);
    sections.englishWords = buildWordReader(words.slice(0, GUEST_WORDS), transcribe, GUEST_SIZE);
    languages.push(guest.language);
  }
  sections.notice = Buffer.concat(
    languages.map((language) => readFileSync(join(textFolder, language, 'NOTICE'))),
  );
  return writePackFile({ ...contents, sections });
}

export function buildPack(id: PackId, textFolder: string): BuiltPack {
  if (id === 'zh' || id === 'ja') {
    const build = id === 'zh' ? buildChinese : buildJapanese;
    return { bytes: finishPack(id, textFolder, build(join(textFolder, id))) };
  }

  const { language, letters, espeakVoice, oneLetterWords, isIrregular } = RECIPES[id];
  const corpus = readCorpus(join(textFolder, language), letters);
  const transcribe = createTranscriber(espeakVoice, CACHE_FOLDER);
  const readings = language === 'en' ? englishReadings(transcribe) : undefined;
  const words = buildWordReader(
    corpus.words,
    transcribe,
    isIrregular ? IRREGULAR_SIZE : REGULAR_SIZE,
  );
  const { changes, weights } = trainContextModel(corpus.clauses, transcribe, openWordReader(words));
  const description: AlphabeticDescription = {
    kind: 'alphabetic',
    oneLetterWords,
    changes,
    englishReadings: readings,
  };
  const bytes = finishPack(id, textFolder, { description, sections: { words, weights } });
  return { bytes, heldOutError: phonemeError(openPack(bytes), corpus.heldOut, transcribe) };
}
