import type { Engine } from './engine';
import { styledInputs } from './styledInputs';

const BOUNDARY = 0;
const END = 10;
const TOKENS_AROUND_TEXT = 3;

export const kitten: Engine = {
  startTokens: [BOUNDARY],
  tokensAfterSymbol: [],
  endTokens: [END, BOUNDARY],
  maxSymbols: 300,
  contextSymbols: 40,
  wordLeadMs: 40,
  openingShare: 0.15,
  openingLiftDb: 2,
  inputs: (request) => styledInputs(request, request.segmentSymbols + TOKENS_AROUND_TEXT - 1),
};
