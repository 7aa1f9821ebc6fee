export interface Candidate {
  length: number;
  cost: number;
}

interface Step<Word> {
  word?: Word;
  piece: number;
  total: number;
  previous?: Step<Word>;
}

/**
 * Splits each piece of a text into the words that cost least in all (Viterbi). No word spans two
 * pieces. `candidatesAt` must offer a word of one character everywhere.
 */
export function cheapestPath<Word extends Candidate>(
  pieces: string[],
  candidatesAt: (piece: string, start: number) => Word[],
  joinCost: (left: Word | undefined, right: Word | undefined) => number,
): Word[][] {
  function extend(steps: Step<Word>[], word: Word | undefined, piece: number): Step<Word> {
    let best: Step<Word> = { piece, total: Infinity };
    for (const previous of steps) {
      const total = previous.total + joinCost(previous.word, word) + (word?.cost ?? 0);
      if (total < best.total) best = { word, piece, total, previous };
    }
    return best;
  }

  let lastSteps: Step<Word>[] = [{ piece: 0, total: 0 }];
  pieces.forEach((text, piece) => {
    const endingAt = [lastSteps];
    for (let start = 0; start < text.length; start++) {
      for (const word of candidatesAt(text, start)) {
        (endingAt[start + word.length] ??= []).push(extend(endingAt[start], word, piece));
      }
    }
    lastSteps = endingAt[text.length];
  });

  const path = pieces.map((): Word[] => []);
  for (let step = extend(lastSteps, undefined, 0).previous; step?.word; step = step.previous) {
    path[step.piece].unshift(step.word);
  }
  return path;
}
