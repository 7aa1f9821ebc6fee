import { hasVowel, splitSounds, withoutStress } from '../../src/speech/pronunciation/sounds';

const GAP_COST = 4;
// eSpeak runs small words together, so a lost space is to be expected.
const LOST_SPACE_COST = 3;

interface Sound {
  text: string;
  plain: string;
  isVowel: boolean;
}

function describe(text: string): Sound {
  return { text, plain: withoutStress(text), isVowel: hasVowel(text) };
}

function changeCost(from: Sound, to: Sound): number {
  if (from.text === to.text) return 0;
  if (from.text === ' ' || to.text === ' ') return Infinity;
  if (from.plain === to.plain) return 1;
  return from.isVowel === to.isVowel ? 3 : 7;
}

/** What each sound of `source` became in `target`, by the cheapest edits. */
function alignSounds(source: Sound[], target: Sound[]): string[] {
  const lossCost = (row: number): number =>
    source[row - 1].text === ' ' ? LOST_SPACE_COST : GAP_COST;
  const costs = [Array.from({ length: target.length + 1 }, (_, column) => column * GAP_COST)];
  for (let row = 1; row <= source.length; row++) {
    costs.push([costs[row - 1][0] + lossCost(row)]);
    for (let column = 1; column <= target.length; column++) {
      costs[row][column] = Math.min(
        costs[row - 1][column - 1] + changeCost(source[row - 1], target[column - 1]),
        costs[row - 1][column] + lossCost(row),
        costs[row][column - 1] + GAP_COST,
      );
    }
  }

  const outcomes = source.map(() => '');
  let row = source.length;
  let column = target.length;
  while (column > 0) {
    if (costs[row][column] === costs[row][column - 1] + GAP_COST) {
      // An added sound belongs to the sound before it, unless it opens a word.
      const owner = row === 0 || source[row - 1].text === ' ' ? row : row - 1;
      outcomes[owner] = target[--column].text.trim() + outcomes[owner];
    } else if (costs[row][column] === costs[row - 1][column] + lossCost(row)) {
      row--;
    } else {
      row--;
      outcomes[row] = target[--column].text + outcomes[row];
    }
  }
  return outcomes;
}

/** For the sounds of each word said alone, what they became in the clause's phonemes. */
export function alignClause(words: string[][], phonemes: string): string[][] {
  const source = words.flatMap((sounds) => [' ', ...sounds]).slice(1);
  const outcomes = alignSounds(source.map(describe), splitSounds(phonemes).map(describe));
  return words.map((sounds) => outcomes.splice(0, sounds.length + 1).slice(0, sounds.length));
}
