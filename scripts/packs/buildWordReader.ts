import { letterFeatures, type LetterModel } from '../../src/speech/pronunciation/letterToSound';
import {
  lacksVowels,
  openWordReader,
  type WordReaderDescription,
} from '../../src/speech/pronunciation/wordReader';
import { alignLetters, type AlignedWord } from './alignLetters';
import type { Transcribe } from './espeak';
import { commonOutcomes, trainPerceptron, type Example } from './trainPerceptron';
import { writeLexicon, writePackFile } from './writePackFile';

const FEWEST_SIGHTINGS = 8;
const ROMAN_NUMERAL = /^[ivxlc]{2,}$/;

export interface WordReaderSize {
  tableBits: number;
  /** How many of the commonest words the letter-to-sound model learns from. */
  learnedWords: number;
  /** Looking up is far quicker than sounding out, so this many common words are always stored. */
  storedWords: number;
}

function* letterSightings(words: AlignedWord[]): Generator<[string, string]> {
  for (const { word, sounds } of words) {
    for (const [index, sound] of sounds.entries()) yield [word[index], sound];
  }
}

function trainLetterModel(words: AlignedWord[], tableBits: number): LetterModel {
  const choices = commonOutcomes(letterSightings(words), FEWEST_SIGHTINGS);
  const examples: Example[] = [];
  for (const { word, sounds } of words) {
    sounds.forEach((sound, index) => {
      const options = choices[word[index]] ?? [];
      const answer = options.indexOf(sound);
      if (answer < 0 || options.length === 1) return;
      const features = letterFeatures(word, index, sounds.slice(index + 1));
      examples.push({ features, choiceCount: options.length, answer });
    });
  }
  return { choices, weights: trainPerceptron(examples, tableBits) };
}

/** eSpeak announces numerals ("roman two"), which the app has put into words long before. */
function isAnnouncedNumeral(word: string, phonemes: string): boolean {
  return ROMAN_NUMERAL.test(word) && phonemes.includes(' ');
}

/** Builds what says single words. `words` come commonest first. */
export function buildWordReader(
  words: string[],
  transcribe: Transcribe,
  size: WordReaderSize,
): Uint8Array {
  const entries = transcribe(words).flatMap((phonemes, index): [string, string][] =>
    phonemes === '' || isAnnouncedNumeral(words[index], phonemes)
      ? []
      : [[words[index], phonemes.replaceAll(' ', '')]],
  );
  const sayable = entries
    .filter(([word]) => word.length > 1 && !lacksVowels(word))
    .slice(0, size.learnedWords);
  const { choices, weights } = trainLetterModel(alignLetters(sayable), size.tableBits);
  const letters = Object.keys(choices).filter((letter) => letter !== "'");
  const names = transcribe(letters.map((letter) => letter.toUpperCase()));

  function write(stored: [string, string][]): Uint8Array {
    const lexicon = writeLexicon(new Map(stored));
    const description: WordReaderDescription = {
      letters: letters.join(''),
      letterNames: Object.fromEntries(
        letters.map((letter, index) => [letter, names[index].replaceAll(' ', '')]),
      ),
      letterSounds: choices,
      lexiconAlphabet: lexicon.alphabet,
    };
    return writePackFile({ description, sections: { lexicon: lexicon.bytes, weights } });
  }

  const guesser = openWordReader(write([]));
  return write(
    entries.filter(
      ([word, phonemes], rank) => rank < size.storedWords || guesser.read(word) !== phonemes,
    ),
  );
}
