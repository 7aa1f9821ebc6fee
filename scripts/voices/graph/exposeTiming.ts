import type { Graph, Value } from './graph';
import { declareTensor, FLOAT } from './protos';

/** Piper rounds its durations up. Kokoro and Kitten round them and clip them to at least 1. */
function predictedFrames(graph: Graph): Value {
  const [rounding] = [...graph.nodes('Ceil'), ...graph.nodes('Round')];
  if (!rounding) throw new Error('This model predicts no durations, so it cannot time words.');
  const clip = graph.readers(rounding.outputs[0]).find((node) => node.op === 'Clip');
  return (clip ?? rounding).outputs[0];
}

/**
 * Gives every engine the same two outputs, `waveform` and `durations`, and one more input:
 * `frame_limits`, the most frames that each token may take. A token limited to 0 shapes how its
 * neighbours are said and costs no audio.
 */
export function exposeTiming(graph: Graph): void {
  const predicted = predictedFrames(graph);
  const durations = graph.add('Min', [predicted, 'frame_limits']);
  graph.replace(predicted, durations);
  graph.inputs.push(declareTensor('frame_limits', FLOAT, 1));
  const [waveform] = Object.values(graph.outputs);
  graph.outputs = { waveform, durations };
}
