import { searchBook } from '../../../src/books/search/searchBook';
import type { Sql } from '../../../src/types/sqlite';

/** The VM's clock counts whole milliseconds. */
const ROUNDS = 10;

export interface RecordedSearch {
  query: string;
  /** What SQLite answered to each of the search's queries, as JSON. */
  answers: string[];
}

/** The milliseconds of JavaScript in each search. */
export async function main(searches: RecordedSearch[]): Promise<number[]> {
  const times: number[] = [];
  for (const { query, answers } of searches) {
    const startMs = performance.now();
    for (let round = 0; round < ROUNDS; round++) {
      let next = 0;
      const replay = { all: async (_query: string) => JSON.parse(answers[next++]) } as Sql;
      await searchBook(replay, 'book', query);
    }
    times.push((performance.now() - startMs) / ROUNDS);
  }
  return times;
}
