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
  /** The words of such a run, which together are the whole of it. */
  split(run: string): string[];
  /** The phonemes of each run of a sentence. An empty run stands for whatever else came between. */
  say(runs: string[]): string[];
}

const SAYABLE = /[\p{L}\p{N}]/u;
/** Whatever closes the word before, then what is a word itself, then what opens the word after. */
const BETWEEN_RUNS = /^([^\p{L}\p{N}\p{Sc}\p{Ps}\p{Pi}−-]*)([^]*?)([\p{Ps}\p{Pi}]*)$/u;
const WIDE_QUOTES = /[“”「」『』《》]/g;
const WIDE_MARKS = /[，。、；：！？（）]/g;

export function createUnspacedPronouncer(
  language: UnspacedLanguage,
  english: WordReader,
): Pronouncer {
  /** Splitting at the script leaves its runs at the odd places. */
  const splitAtScript = (text: string): string[] => text.split(language.script);
  const isRun = (place: number): boolean => place % 2 === 1;

  function splitFurther({ text, offset }: PrintedWord): PrintedWord[] {
    const parts = splitAtScript(text).flatMap((part, place) =>
      isRun(place) ? language.split(part) : (BETWEEN_RUNS.exec(part)?.slice(1) ?? [part]),
    );
    const starts: number[] = [];
    let position = 0;
    let opening: number | undefined = 0;
    for (const part of parts) {
      if (SAYABLE.test(part)) {
        starts.push(opening ?? position);
        opening = undefined;
      } else if (/^[\p{Ps}\p{Pi}]/u.test(part)) {
        opening ??= position;
      }
      position += part.length;
    }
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
      const parts = words.flatMap(({ spoken }, word) =>
        splitAtScript(spoken)
          .map((text, place) => ({ text, word, isRun: isRun(place) }))
          .filter(({ text }) => text !== ''),
      );
      const said = language.say(parts.map((part) => (part.isRun ? part.text : '')));
      const pronounced = words.map((word) => ({ ...word, phonemes: '' }));
      parts.forEach((part, index) => {
        pronounced[part.word].phonemes += part.isRun ? said[index] : sayForeign(part.text);
      });
      return pronounced;
    },
  };
}
