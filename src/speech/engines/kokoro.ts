import type { Engine } from './engine';
import { styledInputs } from './styledInputs';

const BOUNDARY = 0;

export const kokoro: Engine = {
  startTokens: [BOUNDARY],
  tokensAfterSymbol: [],
  endTokens: [BOUNDARY],
  maxSymbols: 180,
  contextSymbols: 50,
  wordLeadMs: 45,
  openingShare: 0.2,
  openingLiftDb: 4,
  inputs: (request) => styledInputs(request, request.segmentSymbols - 1),
};
