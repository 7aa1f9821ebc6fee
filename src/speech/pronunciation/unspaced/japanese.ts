import { openLexicon } from '../lexicon';
import { asSigned, type Sections } from '../packFile';
import { cheapestPath, type Candidate } from './cheapestPath';
import { readingsWithCounting } from './japaneseCounting';
import { sayKatakana, toKatakana } from './kana';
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
  text: string;
  wordClass: number;
  katakana: string;
}

const SENTENCE_EDGE_CLASS = 0;
const UNKNOWN_COST = 200;
const LOANWORD_COST = 95;
const LOANWORD = /^[ァ-ヺ][ァ-ヺー]+/;
const LONGEST_LOANWORD = 24;
// Whatever stands between two runs weighs on its neighbours much as a comma does.
const INTERRUPTION = '、';

/** Writes out the marks that repeat a kana. */
function withRepeats(run: string): string {
  return run
    .replace(/(.)[ゝヽ]/g, '$1$1')
    .replace(/(.)[ゞヾ]/g, (_, kana: string) => kana + `${kana}\u3099`.normalize('NFC')[0]);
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
    return { text, length: text.length, cost, wordClass: nounClass, katakana: toKatakana(text) };
  }

  function wordsAt(run: string, start: number): Word[] {
    const words = [unknownWord(run[start], UNKNOWN_COST)];
    const loanword = LOANWORD.exec(run.slice(start, start + LONGEST_LOANWORD));
    if (loanword) words.push(unknownWord(loanword[0], LOANWORD_COST));

    for (const { length, value } of lexicon.findAt(run, start)) {
      const text = run.slice(start, start + length);
      for (const sense of value.split(' ')) {
        words.push({
          text,
          length,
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
    return (
      endingClasses.includes(wordClass) || /^[ァィゥェォャュョッンー々]/.test(toKatakana(text))
    );
  }

  return {
    script: /([々〆ぁ-ゖゝゞァ-ヺー-ヾ\u3400-\u9fff]+)/,

    split(run) {
      const texts: string[] = [];
      let start = 0;
      for (const word of cheapestPath([withRepeats(run)], wordsAt, joinCost)[0]) {
        const stem = continuesWord(word) ? (texts.pop() ?? '') : '';
        texts.push(stem + run.slice(start, start + word.length));
        start += word.length;
      }
      return texts;
    },

    say(runs) {
      const pieces = runs.map((run) => withRepeats(run) || INTERRUPTION);
      const path = cheapestPath(pieces, wordsAt, joinCost);
      const readings = readingsWithCounting(path.flat());
      const sounds = readings.map((reading, index) =>
        sayKatakana(reading === '々' ? (readings[index - 1] ?? '') : reading),
      );
      return path.map((words) => joinSounds(sounds.splice(0, words.length)));
    },
  };
}
