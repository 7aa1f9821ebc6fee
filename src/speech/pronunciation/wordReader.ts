import { soundOut, type LetterModel } from './letterToSound';
import { openLexicon } from './lexicon';
import { asSigned, readPackFile } from './packFile';
import { hasVowel, withMainStress } from './sounds';

// Sounding out slows down as words grow, and nothing longer than this is one word.
const PIECES_OF_A_WORD = /.{1,40}/g;

export interface WordReaderDescription {
  letters: string;
  letterNames: Record<string, string | undefined>;
  letterSounds: LetterModel['choices'];
  lexiconAlphabet: string;
}

/** Says single words of one language. All spellings are in lower case. */
export interface WordReader {
  canRead(spelling: string): boolean;
  read(spelling: string): string;
  spellOut(spelling: string): string;
}

export function lacksVowels(spelling: string): boolean {
  return /^[b-df-hj-np-tv-xzб-джзк-нп-тф-щ]+$/.test(spelling);
}

export function openWordReader(bytes: Uint8Array): WordReader {
  const { description, sections } = readPackFile<WordReaderDescription>(bytes);
  const lexicon = openLexicon(description.lexiconAlphabet, sections.lexicon);
  const model = { choices: description.letterSounds, weights: asSigned(sections.weights) };
  const readable = new RegExp(`^[${description.letters}']+$`);

  function spellOut(spelling: string): string {
    return Array.from(spelling, (letter) => description.letterNames[letter] ?? '').join('');
  }

  function guess(spelling: string): string {
    if (lacksVowels(spelling)) return spellOut(spelling);
    const sounds = spelling.replace(PIECES_OF_A_WORD, (piece) => soundOut(model, piece));
    return hasVowel(sounds) ? withMainStress(sounds) : spellOut(spelling);
  }

  return {
    canRead: (spelling) => readable.test(spelling),
    read: (spelling) => lexicon.find(spelling) ?? guess(spelling),
    spellOut,
  };
}
