import { floatTensor, integerTensor, type Engine } from './engine';

const PADDING = 0;
const BEGINNING = 1;
const END = 2;

export const piper: Engine = {
  startTokens: [BEGINNING, PADDING],
  tokensAfterSymbol: [PADDING],
  endTokens: [END],
  maxSymbols: 300,
  contextSymbols: 25,
  wordLeadMs: 20,
  openingShare: 0.15,
  inputs: ({ tokens, config: { scales } }) => ({
    input: integerTensor(tokens, [1, tokens.length]),
    input_lengths: integerTensor([tokens.length]),
    ...(scales && { scales: floatTensor(scales) }),
  }),
};
