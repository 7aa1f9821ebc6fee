import type { EngineId } from '../../../src/types/voice';
import type { Graph } from './graph';
import { readModel, writeModel } from './modelFile';
import { convolveKittenInWindows, convolveKokoroInWindows } from './steps/convolveInWindows';
import { convolveSpectrum } from './steps/convolveSpectrum';
import { decodeInWindows } from './steps/decodeInWindows';
import { exposeTiming } from './steps/exposeTiming';
import { foldDequantising } from './steps/foldDequantising';
import { fuseNorms } from './steps/fuseNorms';
import { mixSourceEarly } from './steps/mixSourceEarly';
import { narrowKokoroWeights, narrowPiperWeights } from './steps/narrowWeights';
import { skipSilence } from './steps/skipSilence';
import { tabulateSnake } from './steps/tabulateSnake';
import {
  tileKittenConvolutions,
  tileKokoroConvolutions,
  tilePiperConvolutions,
} from './steps/tileConvolutions';
import { upsampleByProduct } from './steps/upsampleByProduct';

/**
 * In order: a step may build on an earlier one, and leaves alone whatever it does not recognise.
 * docs/voice-graphs.md says what each gains.
 */
const STEPS: Record<EngineId, ((graph: Graph) => void)[]> = {
  piper: [
    exposeTiming,
    decodeInWindows,
    upsampleByProduct,
    tilePiperConvolutions,
    narrowPiperWeights,
  ],
  kokoro: [
    exposeTiming,
    convolveSpectrum,
    fuseNorms,
    tabulateSnake,
    convolveKokoroInWindows,
    upsampleByProduct,
    tileKokoroConvolutions,
    narrowKokoroWeights,
  ],
  kitten: [
    exposeTiming,
    foldDequantising,
    mixSourceEarly,
    fuseNorms,
    tabulateSnake,
    skipSilence,
    convolveKittenInWindows,
    upsampleByProduct,
    tileKittenConvolutions,
  ],
};

/** Turns a model as its makers export it into the one that the app runs. */
export function prepareModel(stock: Uint8Array, engine: EngineId): Uint8Array {
  const graph = readModel(stock);
  for (const step of STEPS[engine]) step(graph);
  return writeModel(graph);
}
