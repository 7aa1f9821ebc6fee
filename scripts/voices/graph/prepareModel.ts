import type { EngineId } from '../../../src/types/voice';
import { exposeTiming } from './exposeTiming';
import type { Graph } from './graph';
import { readModel, writeModel } from './modelFile';

const STEPS: Record<EngineId, ((graph: Graph) => void)[]> = {
  piper: [exposeTiming],
  kokoro: [exposeTiming],
  kitten: [exposeTiming],
};

/** Turns a model as its makers export it into the one that the app runs. */
export function prepareModel(stock: Uint8Array, engine: EngineId): Uint8Array {
  const graph = readModel(stock);
  for (const step of STEPS[engine]) step(graph);
  return writeModel(graph);
}
