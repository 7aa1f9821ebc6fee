import type { Graph, GraphNode, Value } from './graph';

/** The models hold a signal as [1, channels, time]. */
export const TIME_AXIS = 2;

/** As the end of a Slice. */
export const TO_THE_END = Number.MAX_SAFE_INTEGER;

/** Turns [1, channels, time] into [1, time, channels], and back. */
export function swapTimeAndChannels(graph: Graph, signal: Value): Value {
  return graph.add('Transpose', [signal], { perm: [0, 2, 1] });
}

/** A list of one number, known only when the model runs. */
export function lengthAlong(graph: Graph, signal: Value, axis: number): Value {
  return graph.add('Gather', [graph.add('Shape', [signal]), [axis]]);
}

/**
 * The nodes that predict durations and pitch. Both are summed along the sentence, so the least
 * change in their rounding grows into a different recording, which can't be checked against stock.
 */
export function timingAndPitchNodes(graph: Graph): Set<GraphNode> {
  return new Set(graph.nodesBehind(graph.nodes('CumSum').map((sum) => sum.outputs[0])));
}
