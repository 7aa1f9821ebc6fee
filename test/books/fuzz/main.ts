// Feeds one parser, and exits with the input if it fails in any way but a refusal.
// For a longer hunt: npx tsx test/books/fuzz/main.ts 'EPUB page' RUNS SEED
import fc from 'fast-check';
import { ImportError } from '../../../src/books/importError';
import { PARSERS } from './parsers';

const [name, runs, seed] = process.argv.slice(2);
const { input, parse, worstCases = [] } = PARSERS[name];

async function readsOrRefuses(given) {
  try {
    await parse(given);
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
  }
}

void fc.assert(fc.asyncProperty(input, readsOrRefuses), {
  seed: Number(seed),
  numRuns: Number(runs),
  examples: worstCases.map((given) => [given]),
  // Shrinking a huge input would outlast the cap on time.
  endOnFailure: true,
});
