import { findDecoderInputs } from '../decoderInputs';
import type { Graph, Value } from '../graph';
import { BOOL, declareTensor, FLOAT } from '../protos';

/** Piper rounds its durations up. Kokoro and Kitten round them and clip them to at least 1. */
function predictedFrames(graph: Graph): Value {
  const [rounding] = [...graph.nodes('Ceil'), ...graph.nodes('Round')];
  if (!rounding) throw new Error('This model predicts no durations, so it cannot time words.');
  const clip = graph.readers(rounding.outputs[0]).find((node) => node.op === 'Clip');
  return (clip ?? rounding).outputs[0];
}

/** For every `step` frames of the sentence, whether they lie in the last `kept` of their token. */
function keptFrames(graph: Graph, predicted: Value, kept: Value, step: number): Value {
  const ends = graph.add('CumSum', [predicted, -1]);
  const starts = graph.add('Sub', [ends, kept]);
  const total = graph.add('ReduceSum', [predicted], { keepdims: 0 });
  const times = graph.add('Reshape', [
    graph.add('Range', [graph.scalar(0), total, graph.scalar(step)]),
    [-1, 1],
  ]);
  const byToken = graph.add('And', [
    graph.add('GreaterOrEqual', [times, starts]),
    graph.add('Less', [times, ends]),
  ]);
  const tokens = graph.add('ReduceSum', [graph.add('Cast', [byToken], { to: FLOAT }), [1]], {
    keepdims: 0,
  });
  return graph.add('Cast', [tokens], { to: BOOL });
}

/**
 * Gives every engine the same two outputs, `waveform` and `durations`, and one more input:
 * `frame_limits`, the most frames that each token may take. A token limited to 0 shapes how its
 * neighbours are said and costs no audio.
 */
export function exposeTiming(graph: Graph): void {
  const predicted = predictedFrames(graph);
  const durations = graph.add('Min', [predicted, 'frame_limits']);

  const decoder = findDecoderInputs(graph);
  if (decoder) {
    // Frames are dropped only once pitch is known, or each part would have a whole sentence's tune.
    const frames = keptFrames(graph, predicted, durations, 1);
    const halfFrames = keptFrames(graph, predicted, durations, 0.5);
    graph.replace(decoder.sounds, graph.add('Compress', [decoder.sounds, frames], { axis: 2 }));
    for (const curve of [decoder.pitch, decoder.energy]) {
      graph.replace(curve, graph.add('Compress', [curve, halfFrames], { axis: 1 }));
    }
  } else {
    graph.replace(predicted, durations);
  }

  graph.inputs.push(declareTensor('frame_limits', FLOAT, 1));
  const [waveform] = Object.values(graph.outputs);
  graph.outputs = { waveform, durations };
}
