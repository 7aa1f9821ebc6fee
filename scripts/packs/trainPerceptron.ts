import { mixHash } from '../../src/speech/pronunciation/hash';
import { choose, MOST_CHOICES, rowMask } from '../../src/speech/pronunciation/perceptron';

const PASSES = 4;
// The answer must win by this much, which makes the weights hold up better on unseen words.
const MARGIN = 50;
const LARGEST_WEIGHT = 127;
// Averaged weights are stored in halves. Finer steps only make the pack compress worse.
const STEPS_PER_UNIT = 2;

export interface Example {
  features: number[];
  choiceCount: number;
  answer: number;
}

/** In place, and alike in every build. */
function shuffle(order: Int32Array, seed: number): void {
  for (let index = order.length - 1; index > 0; index--) {
    const other = (mixHash(mixHash(seed, index), index) >>> 0) % (index + 1);
    [order[index], order[other]] = [order[other], order[index]];
  }
}

/** A score is a sum of weights, so lowering any one of the answer's for a moment handicaps it. */
function guessAgainstMargin(weights: Int32Array, example: Example): number {
  const { features, choiceCount, answer } = example;
  const handicapped = (features[0] & rowMask(weights)) + answer;
  weights[handicapped] -= MARGIN;
  const guess = choose(weights, features, choiceCount);
  weights[handicapped] += MARGIN;
  return guess;
}

/** An averaged perceptron over a table of 2^`tableBits` hashed weights. */
export function trainPerceptron(examples: Example[], tableBits: number): Int8Array {
  const weights = new Int32Array(2 ** tableBits + MOST_CHOICES);
  // The sum of each change times the step it came at, from which the average follows.
  const timedChanges = new Float64Array(weights.length);
  const mask = rowMask(weights);
  const order = Int32Array.from(examples.keys());
  let step = 1;

  for (let pass = 0; pass < PASSES; pass++) {
    shuffle(order, pass);
    for (const index of order) {
      const { features, answer } = examples[index];
      const guess = guessAgainstMargin(weights, examples[index]);
      step++;
      if (guess === answer) continue;
      for (const feature of features) {
        const row = feature & mask;
        weights[row + answer]++;
        weights[row + guess]--;
        timedChanges[row + answer] += step;
        timedChanges[row + guess] -= step;
      }
    }
  }

  return Int8Array.from(weights, (weight, index) => {
    const steps = Math.round((weight - timedChanges[index] / step) * STEPS_PER_UNIT);
    return Math.max(-LARGEST_WEIGHT, Math.min(LARGEST_WEIGHT, steps));
  });
}

/** For each key, the outcomes seen with it often enough, commonest first. */
export function commonOutcomes(
  pairs: Iterable<[key: string, outcome: string]>,
  fewestSightings: number,
): Record<string, string[] | undefined> {
  const tallies = new Map<string, Map<string, number>>();
  for (const [key, outcome] of pairs) {
    const tally = tallies.get(key) ?? new Map<string, number>();
    tallies.set(key, tally.set(outcome, (tally.get(outcome) ?? 0) + 1));
  }

  const outcomes: Record<string, string[]> = {};
  for (const [key, tally] of tallies) {
    const common = [...tally]
      .filter(([, count]) => count >= fewestSightings)
      .sort((first, second) => second[1] - first[1])
      .slice(0, MOST_CHOICES - 1);
    if (common.length > 0) outcomes[key] = common.map(([outcome]) => outcome);
  }
  return outcomes;
}
