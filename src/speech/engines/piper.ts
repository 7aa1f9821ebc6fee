import { floatTensor, integerTensor, type Engine } from './engine';

const PADDING = 0;
const BEGINNING = 1;
const END = 2;
/** Half of what the voices are published with. Fewer words are misheard, and less gains nothing. */
const MAX_NOISE = 0.333;

function withLessNoise([noise, length, durationNoise]: number[]): number[] {
  return [Math.min(noise, MAX_NOISE), length, durationNoise];
}

export const piper: Engine = {
  startTokens: [BEGINNING, PADDING],
  tokensAfterSymbol: [PADDING],
  endTokens: [END],
  maxSymbols: 300,
  contextSymbols: 25,
  // Given a word or two alone, Linda garbles them: "No" becomes "Now", and "Go" becomes "Then".
  preambles: { en: 'hiː sˈɛd ɪt wʌz ɪn ðə kˈɪtʃɪn.' },
  wordLeadMs: 20,
  openingShare: 0.15,
  openingLiftDb: 0,
  inputs: ({ tokens, config: { scales } }) => ({
    input: integerTensor(tokens, [1, tokens.length]),
    input_lengths: integerTensor([tokens.length]),
    ...(scales && { scales: floatTensor(withLessNoise(scales)) }),
  }),
};
