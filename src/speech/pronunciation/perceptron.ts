/** A table of weights is a power of two long, plus room for one row of choices at its end. */
export const MOST_CHOICES = 128;

/** A feature's hash names a row of the table, which holds one weight for each choice. */
export function rowMask(weights: Int8Array | Int32Array): number {
  return weights.length - MOST_CHOICES - 1;
}

const scores = new Int32Array(MOST_CHOICES);

/** The choice that the features favour. The first wins a tie. */
export function choose(
  weights: Int8Array | Int32Array,
  features: ArrayLike<number>,
  choiceCount: number,
): number {
  const mask = rowMask(weights);
  scores.fill(0, 0, choiceCount);
  for (let index = 0; index < features.length; index++) {
    const row = features[index] & mask;
    for (let choice = 0; choice < choiceCount; choice++) scores[choice] += weights[row + choice];
  }

  let best = 0;
  for (let choice = 1; choice < choiceCount; choice++) {
    if (scores[choice] > scores[best]) best = choice;
  }
  return best;
}
