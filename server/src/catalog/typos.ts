import { distance } from 'fastest-levenshtein';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import { beginsWith } from './words';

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
  const choices: string[] = [];
  for (const word of words) {
    if (word.length < SHORTEST_CORRECTED_LETTERS) continue;
    const guesses = await guessesFor(db, word);
    choices.push(`(${[beginsWith(word), ...guesses].join(' | ')})`);
  }
  return choices.length > 0 ? choices.join(' & ') : null;
}

async function guessesFor(db: Database, typed: string): Promise<string[]> {
  const rows = await db
    .selectFrom('catalog_words')
    .select('word')
    .where('typo_keys', '&&', sql.val(typoKeys(typed)))
    .orderBy('book_count', 'desc')
    .orderBy('word')
    .execute();
  return rows
    .map((row) => row.word)
    .filter((known) => isNear(typed, known))
    .slice(0, MAX_GUESSES_PER_WORD);
}

function isNear(typed: string, known: string): boolean {
  // Two swapped letters count as two edits.
  const allowedEdits = typed.length < 9 ? 2 : 3;
  const typedSoFar = known.slice(0, typed.length);
  return Math.min(distance(typed, known), distance(typed, typedSoFar)) <= allowedEdits;
}
