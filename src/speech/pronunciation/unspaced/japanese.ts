import { openLexicon } from '../lexicon';
import { asSigned, type Sections } from '../packFile';
import { cheapestPath, type Candidate } from './cheapestPath';
import { readingsWithCounting } from './japaneseCounting';
import { sayKatakana, toKatakana, VOICED_MARK, withMark } from './kana';
import type { UnspacedLanguage } from './unspacedPronouncer';

/** The lexicon writes a number as the character this far from zero's. */
export const ZERO_CODE = 0x5000;

export interface JapaneseDescription {
  kind: 'japanese';
  lexiconAlphabet: string;
  /** A class is a part of speech with its inflection. `joinCosts` has a cell for each pair. */
  classCount: number;
  nounClass: number;
  /** Endings and suffixes, which are shown as part of the word before. */
  endingClasses: number[];
}

interface Word extends Candidate {
  wordClass: number;
  katakana: string;
}

const SENTENCE_EDGE_CLASS = 0;
const UNKNOWN_COST = 200;
const LOANWORD_COST = 95;
const LOANWORD = /^[ァ-ヺ][ァ-ヺー]+/;
const LONGEST_LOANWORD_KANA = 24;
const CANNOT_START_WORD = /^[ァィゥェォャュョッンー々]/;
const REPEATED_KANJI = '々';
// Whatever stands between two runs weighs on its neighbours much as a comma does.
const INTERRUPTION = '、';

/** Writes out the marks that repeat a kana. */
function withRepeats(run: string): string {
  return run
    .replace(/(.)[ゝヽ]/g, '$1$1')
    .replace(/(.)[ゞヾ]/g, (_, kana: string) => kana + withMark(kana, VOICED_MARK));
}

/** The ending う only lengthens the "o" before it, and no pause falls inside a long sound. */
function joinSounds(sounds: string[]): string {
  return sounds
    .join(' ')
    .replace(/o ɯ(?= |$)/g, 'oː')
    .replace(/([iɯ])\1(?= |$)/g, '$1ː')
    .replace(/ ?(ʔ) ?| (ː)/g, '$1$2');
}

/** A lexicon value lists senses: a class, a cost, and the reading unless the word spells it. */
export function openJapanese(
  description: JapaneseDescription,
  sections: Sections,
): UnspacedLanguage {
  const { lexiconAlphabet, classCount, nounClass, endingClasses } = description;
  const lexicon = openLexicon(lexiconAlphabet, sections.lexicon);
  const joinCosts = asSigned(sections.joinCosts);

  function unknownWord(text: string, cost: number): Word {
    return { text, cost, wordClass: nounClass, katakana: toKatakana(text) };
  }

  function wordsAt(run: string, start: number): Word[] {
    const words = [unknownWord(run[start], UNKNOWN_COST)];
    const loanword = LOANWORD.exec(run.slice(start, start + LONGEST_LOANWORD_KANA));
    if (loanword) words.push(unknownWord(loanword[0], LOANWORD_COST));

    for (const { key: text, value } of lexicon.findAt(run, start)) {
      for (const sense of value.split(' ')) {
        words.push({
          text,
          wordClass: sense.charCodeAt(0) - ZERO_CODE,
          cost: sense.charCodeAt(1) - ZERO_CODE,
          katakana: sense.slice(2) || toKatakana(text),
        });
      }
    }
    return words;
  }

  function joinCost(left: Word | undefined, right: Word | undefined): number {
    const row = left?.wordClass ?? SENTENCE_EDGE_CLASS;
    return joinCosts[row * classCount + (right?.wordClass ?? SENTENCE_EDGE_CLASS)];
  }

  function continuesWord({ wordClass, text }: Word): boolean {
    return endingClasses.includes(wordClass) || CANNOT_START_WORD.test(toKatakana(text));
  }

  return {
    script: /([々〆ぁ-ゖゝゞァ-ヺー-ヾ\u3400-\u9fff]+)/,

    split(run) {
      const [words] = cheapestPath([withRepeats(run)], wordsAt, joinCost);
      const texts: string[] = [];
      for (const word of words) {
        if (texts.length > 0 && continuesWord(word)) texts[texts.length - 1] += word.text;
        else texts.push(word.text);
      }
      return texts;
    },

    say(runs) {
      const pieces = runs.map((run) => withRepeats(run) || INTERRUPTION);
      const wordsByRun = cheapestPath(pieces, wordsAt, joinCost);
      const readings = readingsWithCounting(wordsByRun.flat());
      const sounds = readings.map((reading, index) =>
        sayKatakana(reading === REPEATED_KANJI ? (readings[index - 1] ?? '') : reading),
      );
      return wordsByRun.map((words) => joinSounds(sounds.splice(0, words.length)));
    },
  };
}
