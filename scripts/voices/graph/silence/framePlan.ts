import type { Graph, Value } from '../graph';
import { TO_THE_END } from '../signal';

/** Frames predicted to have less energy come out some 70 dB under speech. */
const SILENT_ENERGY = -8.5;
const IDLE_FRAMES_A_PROXY = 8;

/** An idle frame is silent. A proxy is one that is worked out all the same, to stand for the rest. */
export interface FramePlan {
  /** The frames that are worked out, in order. */
  kept: Value;
  /** Where the proxies lie in `kept`. */
  proxyPlaces: Value;
  frameCount: Value;
}

/** Energy has two values a frame. The one before and the one after must be silent too. */
function idleFrames(graph: Graph, energy: Value): Value {
  // The padding counts as loud, so the first and last frames are kept.
  const padded = graph.add('Pad', [graph.add('Reshape', [energy, [1, 1, -1]]), [0, 0, 1, 0, 0, 1]]);
  const loudest = graph.add('MaxPool', [padded], { kernel_shape: [4], strides: [2] });
  return graph.add('Less', [graph.add('Reshape', [loudest, [-1]]), graph.scalar(SILENT_ENERGY)]);
}

export function planFrames(graph: Graph, energy: Value): FramePlan {
  const where = (flags: Value): Value => graph.add('Squeeze', [graph.add('NonZero', [flags]), [0]]);

  const isIdle = idleFrames(graph, energy);
  const proxies = graph.add('Slice', [
    where(isIdle),
    [0],
    [TO_THE_END],
    [0],
    [IDLE_FRAMES_A_PROXY],
  ]);
  const trues = graph.add('Gather', [isIdle, proxies]);
  const kept = where(graph.add('ScatterElements', [graph.add('Not', [isIdle]), proxies, trues]));
  return {
    kept,
    proxyPlaces: where(graph.add('Gather', [isIdle, kept])),
    frameCount: graph.add('Size', [isIdle]),
  };
}
