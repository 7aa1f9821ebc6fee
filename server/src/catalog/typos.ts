import { distance } from 'fastest-levenshtein';
import { sql } from 'kysely';
import type { Database } from '../db/database';

const KEY_LETTERS = 6;
const SHORTEST_CORRECTED_LETTERS = 4;
const MAX_GUESSES_PER_WORD = 12;

/**
 * A word's opening letters, and the same with each one left out. Two openings that differ by a
 * missing, extra, wrong or swapped letter share a key: "pirde" and "pride" both give "prde".
 */
export function typoKeys(word: string): string[] {
  const opening = [...word].slice(0, KEY_LETTERS);
  const shortened = opening.map((_, gap) => opening.filter((_, at) => at !== gap).join(''));
  return [...new Set([opening.join(''), ...shortened])];
}

/**
 * A looser `tsquery` for words that found nothing, or null if there is none. Short words are
 * dropped, which forgives a stray "the" or "by" as well as "teh".
 */
export async function forgivingQuery(db: Database, words: string[]): Promise<string | null> {
  const longWords = words.filter((word) => word.length >= SHORTEST_CORRECTED_LETTERS);
  if (longWords.length === 0) return null;

  const lookalikes = await wordsWithKeys(db, longWords.flatMap(typoKeys));
  const choices = longWords.map((typed) => {
    const guesses = lookalikes.filter((known) => isNear(typed, known));
    return `(${[typed, ...guesses.slice(0, MAX_GUESSES_PER_WORD)].join(' | ')})`;
  });
  return choices.join(' & ');
}

/** The commonest first. */
async function wordsWithKeys(db: Database, keys: string[]): Promise<string[]> {
  const { rows } = await sql<{ word: string }>`
    SELECT word FROM catalog_words WHERE typo_keys && ${keys} ORDER BY book_count DESC, word
  `.execute(db);
  return rows.map((row) => row.word);
}

function isNear(typed: string, known: string): boolean {
  // Two swapped letters count as two edits.
  const allowedEdits = typed.length < 9 ? 2 : 3;
  const typedSoFar = known.slice(0, typed.length);
  return Math.min(distance(typed, known), distance(typed, typedSoFar)) <= allowedEdits;
}
