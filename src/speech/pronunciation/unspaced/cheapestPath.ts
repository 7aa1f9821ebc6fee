export interface Candidate {
  text: string;
  cost: number;
}

/** A path through the text so far, known by its last word. The empty path has no word. */
interface Path<Word> {
  cost: number;
  last?: { word: Word; piece: number; before: Path<Word> };
}

/**
 * Splits each piece of a text into the words that cost least in all (Viterbi). No word spans two
 * pieces. `candidatesAt` must offer a word of one character everywhere. `joinCost` is given
 * `undefined` for the text's start and end.
 */
export function cheapestPath<Word extends Candidate>(
  pieces: string[],
  candidatesAt: (piece: string, start: number) => Word[],
  joinCost: (left: Word | undefined, right: Word | undefined) => number,
): Word[][] {
  /** The path that `next` follows most cheaply, with the cost of that join added. */
  function bestBefore(next: Word | undefined, paths: Path<Word>[]): Path<Word> {
    let best: Path<Word> = { cost: Infinity };
    for (const path of paths) {
      const cost = path.cost + joinCost(path.last?.word, next);
      if (cost < best.cost) best = { cost, last: path.last };
    }
    return best;
  }

  let paths: Path<Word>[] = [{ cost: 0 }];
  pieces.forEach((text, piece) => {
    const endingAt = [paths];
    for (let start = 0; start < text.length; start++) {
      for (const word of candidatesAt(text, start)) {
        const before = bestBefore(word, endingAt[start]);
        const end = start + word.text.length;
        endingAt[end] ??= [];
        endingAt[end].push({ cost: before.cost + word.cost, last: { word, piece, before } });
      }
    }
    paths = endingAt[text.length];
  });

  const words = pieces.map((): Word[] => []);
  for (let step = bestBefore(undefined, paths).last; step; step = step.before.last) {
    words[step.piece].unshift(step.word);
  }
  return words;
}
