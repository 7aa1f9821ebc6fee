import type { Graph, Value } from '../graph';
import { TO_THE_END } from '../signal';

/** In Pico's English and Hindi, frames with less energy come out some 70 dB under speech. */
const SILENT_ENERGY = -8.5;
const SILENT_FRAMES_A_PROXY = 8;

/** A proxy is a silent frame that is worked out all the same, to stand for the skipped ones. */
export interface FramePlan {
  /** The frames that are worked out, in order. */
  kept: Value;
  /** Where the proxies lie in `kept`. */
  proxyPlaces: Value;
  frameCount: Value;
}

/** Energy has two values a frame. The one before and the one after must be silent too. */
function silentFrames(graph: Graph, energy: Value): Value {
  // The padding counts as loud, so the first and last frames are kept.
  const padded = graph.add('Pad', [graph.add('Reshape', [energy, [1, 1, -1]]), [0, 0, 1, 0, 0, 1]]);
  const loudest = graph.add('MaxPool', [padded], { kernel_shape: [4], strides: [2] });
  return graph.add('Less', [graph.add('Reshape', [loudest, [-1]]), graph.scalar(SILENT_ENERGY)]);
}

export function planFrames(graph: Graph, energy: Value): FramePlan {
  const where = (flags: Value): Value => graph.add('Squeeze', [graph.add('NonZero', [flags]), [0]]);

  const isSilent = silentFrames(graph, energy);
  const isAudible = graph.add('Not', [isSilent]);
  const proxies = graph.add('Slice', [
    where(isSilent),
    [0],
    [TO_THE_END],
    [0],
    [SILENT_FRAMES_A_PROXY],
  ]);
  const trueForEachProxy = graph.add('Gather', [isSilent, proxies]);
  const kept = where(graph.add('ScatterElements', [isAudible, proxies, trueForEachProxy]));
  return {
    kept,
    proxyPlaces: where(graph.add('Gather', [isSilent, kept])),
    frameCount: graph.add('Size', [isSilent]),
  };
}
