import { spellingOf, splitClauses } from '../../src/speech/pronunciation/clauses';
import {
  slotFeatures,
  slotOf,
  surroundingsOf,
  type ClauseWord,
  type ContextModel,
} from '../../src/speech/pronunciation/formInContext';
import { splitSounds } from '../../src/speech/pronunciation/sounds';
import type { WordReader } from '../../src/speech/pronunciation/wordReader';
import { alignClause } from './alignClause';
import type { Transcribe } from './espeak';
import { commonOutcomes, trainPerceptron, type Example } from './trainPerceptron';

const TABLE_BITS = 19;
const FEWEST_SIGHTINGS = 3;

interface AlignedClause {
  words: ClauseWord[];
  /** For each word, what each of its sounds became. */
  outcomes: string[][];
}

function* changeSightings(clauses: AlignedClause[]): Generator<[string, string]> {
  for (const { words, outcomes } of clauses) {
    for (const [position, word] of words.entries()) {
      for (const [index, outcome] of outcomes[position].entries()) {
        if (outcome !== word.sounds[index]) yield [slotOf(word, index), outcome];
      }
    }
  }
}

function examplesOf(
  { words, outcomes }: AlignedClause,
  changes: ContextModel['changes'],
): Example[] {
  return words.flatMap((word, position) => {
    const surroundings = surroundingsOf(words, position);
    return outcomes[position].flatMap((outcome, index) => {
      const slot = slotOf(word, index);
      const choices = [word.sounds[index], ...(changes[slot] ?? [])];
      const answer = choices.indexOf(outcome);
      if (answer < 0 || choices.length === 1) return [];
      const said = outcomes[position].slice(0, index).join('');
      return {
        features: slotFeatures(surroundings, slot, said),
        choiceCount: choices.length,
        answer,
      };
    });
  });
}

/** Learns how eSpeak's reading of whole clauses differs from its reading of their words. */
export function trainContextModel(
  clauses: string[],
  transcribe: Transcribe,
  reader: WordReader,
): ContextModel {
  const aligned = transcribe(clauses).map((phonemes, index): AlignedClause => {
    const words = splitClauses(spellingOf(clauses[index]))
      .flat()
      .map(({ text, hyphenFollows }) => ({
        spelling: text,
        sounds: splitSounds(reader.read(text)),
        hyphenFollows,
      }));
    const sounds = words.map((word) => word.sounds);
    return { words, outcomes: alignClause(sounds, phonemes) };
  });
  const changes = commonOutcomes(changeSightings(aligned), FEWEST_SIGHTINGS);
  const examples = aligned.flatMap((clause) => examplesOf(clause, changes));
  return { changes, weights: trainPerceptron(examples, TABLE_BITS) };
}
