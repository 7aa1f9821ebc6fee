import anyAscii from 'any-ascii';

import type { PrintedWord } from '../../../types/speech';
import { splitWords } from '../../../utils/words';
import { replaceTerms, spellingOf } from '../clauses';
import { readRomanised } from '../foreignWords';
import type { Pronouncer } from '../pronouncer';
import type { WordReader } from '../wordReader';

/** A language that is written without spaces. */
export interface UnspacedLanguage {
  /** Captures a run of the language's own characters. */
  script: RegExp;
  /** The words that make up such a run. They may be respelled, but never in length. */
  split(run: string): string[];
  /** The phonemes of each run of a sentence. An empty run stands for whatever else came between. */
  say(runs: string[]): string[];
}

const SAYABLE = /[\p{L}\p{N}]/u;
/** Whatever closes the word before, then what is a word itself, then what opens the word after. */
const BETWEEN_RUNS = /^([^\p{L}\p{N}\p{Sc}\p{Ps}\p{Pi}−-]*)([^]*?)([\p{Ps}\p{Pi}]*)$/u;
const OPENING_MARK = /^[\p{Ps}\p{Pi}]/u;
const WIDE_QUOTES = /[“”「」『』《》]/g;
const WIDE_MARKS = /[，。、；：！？（）]/g;

/** A run of the language's own characters, or what stands between two runs. */
interface Stretch {
  text: string;
  isRun: boolean;
}

function stretchesOf(text: string, script: RegExp): Stretch[] {
  // Splitting at a captured pattern leaves its matches at the odd places.
  return text
    .split(script)
    .map((stretch, place) => ({ text: stretch, isRun: place % 2 === 1 }))
    .filter((stretch) => stretch.text !== '');
}

/** Where words start. An opening mark clings to the word after it, any other to the one before. */
function wordStarts(pieces: string[]): number[] {
  const starts: number[] = [];
  let position = 0;
  let openedAt: number | undefined = 0;
  for (const piece of pieces) {
    if (SAYABLE.test(piece)) {
      starts.push(openedAt ?? position);
      openedAt = undefined;
    } else if (OPENING_MARK.test(piece)) {
      openedAt ??= position;
    }
    position += piece.length;
  }
  return starts;
}

export function createUnspacedPronouncer(
  language: UnspacedLanguage,
  english: WordReader,
): Pronouncer {
  function piecesOf({ text, isRun }: Stretch): string[] {
    return isRun ? language.split(text) : text.split(BETWEEN_RUNS);
  }

  function splitFurther({ text, offset }: PrintedWord): PrintedWord[] {
    const starts = wordStarts(stretchesOf(text, language.script).flatMap(piecesOf));
    return starts.map((start, index) => ({
      text: text.slice(start, starts[index + 1]),
      offset: offset + start,
    }));
  }

  function sayForeign(text: string): string {
    return replaceTerms(text, (term) => readRomanised(spellingOf(term), english))
      .replace(WIDE_QUOTES, '"')
      .replace(WIDE_MARKS, anyAscii);
  }

  return {
    findWords: (text) => splitWords(text).flatMap(splitFurther),

    pronounce(words) {
      const stretches = words.flatMap(({ spoken }, wordIndex) =>
        stretchesOf(spoken, language.script).map((stretch) => ({ ...stretch, wordIndex })),
      );
      const said = language.say(stretches.map(({ text, isRun }) => (isRun ? text : '')));
      const pronounced = words.map((word) => ({ ...word, phonemes: '' }));
      stretches.forEach(({ text, isRun, wordIndex }, index) => {
        pronounced[wordIndex].phonemes += isRun ? said[index] : sayForeign(text);
      });
      return pronounced;
    },
  };
}
