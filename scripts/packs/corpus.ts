import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { spellingOf, splitClauses, type Term } from '../../src/speech/pronunciation/clauses';
import { hashText } from '../../src/speech/pronunciation/hash';

const HELD_OUT_CLAUSES = 3_000;
const TRAINING_CLAUSES = 40_000;
const LONGEST_CLAUSE_TERMS = 20;
const LONGEST_WORD_LETTERS = 30;
const MOST_WORDS = 150_000;

interface Corpus {
  /** Commonest first. */
  words: string[];
  clauses: string[];
  /** Clauses that add nothing to `words` or `clauses`. */
  heldOut: string[];
}

function readLines(folder: string): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder)
    .sort()
    .flatMap((name) => readFileSync(join(folder, name), 'utf8').normalize('NFC').split('\n'));
}

/** Only with its capital does eSpeak take the English "I" for a word and not a letter. */
function caseForEspeak(text: string): string {
  return spellingOf(text).replace(/^i(?='|$)/, text[0]);
}

function joinTerms(terms: Term[]): string {
  return terms
    .map((term) => caseForEspeak(term.text) + (term.hyphenFollows ? '-' : ' '))
    .join('')
    .trim();
}

/** Orders by hash: as good as random, and the same in every build. */
function shuffled(texts: Iterable<string>): string[] {
  return Array.from(texts, (text) => ({ text, rank: hashText(text) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ text }) => text);
}

/** The distinct clauses of some lines that are written wholly in the given letters. */
function usableClauses(lines: string[], letters: string): string[] {
  const word = new RegExp(`^[${letters}']{1,${LONGEST_WORD_LETTERS}}$`);
  const clauses = new Set<string>();
  for (const line of lines) {
    for (const terms of splitClauses(line)) {
      if (terms.length > LONGEST_CLAUSE_TERMS) continue;
      if (terms.every((term) => word.test(spellingOf(term.text)))) clauses.add(joinTerms(terms));
    }
  }
  return shuffled(clauses);
}

/** Reads `prose/` (a paragraph or a sentence a line) and, if it is there, `words/`. */
export function readCorpus(folder: string, letters: string): Corpus {
  const prose = usableClauses(readLines(join(folder, 'prose')), letters);
  if (prose.length === 0) throw new Error(`There is no text in ${join(folder, 'prose')}`);
  const heldOut = prose.splice(0, Math.min(HELD_OUT_CLAUSES, prose.length / 10));

  const counts = new Map<string, number>();
  for (const clause of [...prose, ...usableClauses(readLines(join(folder, 'words')), letters)]) {
    for (const word of spellingOf(clause).split(/[ -]/))
      counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  const words = [...counts]
    .sort((first, second) => second[1] - first[1])
    .slice(0, MOST_WORDS)
    .map(([word]) => word);
  return { words, clauses: prose.slice(0, TRAINING_CLAUSES), heldOut };
}
