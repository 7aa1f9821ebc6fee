import { readConvolution } from '../convolution';
import { findDecoderInputs } from '../decoderInputs';
import { dependents, type Graph, type GraphNode, type Value } from '../graph';
import { countSkippedFrames } from '../silence/countSkippedFrames';
import { type FramePlan, planFrames } from '../silence/framePlan';

/** In a Reshape, keeps a dimension as it is. */
const UNCHANGED = 0;

/** Splits the last dimension into `count` frames. `leading` is the shape before them. */
function inFrames(graph: Graph, signal: Value, leading: number[], count: Value): Value {
  const shape = graph.add('Concat', [leading, graph.add('Reshape', [count, [1]]), [-1]], {
    axis: 0,
  });
  return graph.add('Reshape', [signal, shape]);
}

function keptFeatures(graph: Graph, features: Value, plan: FramePlan): Value {
  const frames = inFrames(graph, features, [UNCHANGED, UNCHANGED], plan.frameCount);
  return graph.add('Reshape', [
    graph.add('Gather', [frames, plan.kept], { axis: 2 }),
    [UNCHANGED, UNCHANGED, -1],
  ]);
}

function withZerosBetween(graph: Graph, waveform: Value, plan: FramePlan, shape: Value): Value {
  const frames = graph.add('ScatterND', [
    graph.add('ConstantOfShape', [shape]),
    graph.add('Unsqueeze', [plan.kept, [1]]),
    inFrames(graph, waveform, [], graph.add('Size', [plan.kept])),
  ]);
  return graph.add('Reshape', [frames, [-1]]);
}

/** A stage ends with an upsampling, and all its signals have one shape. */
function normsByStage(graph: Graph, generator: GraphNode[]): GraphNode[][] {
  const stages: GraphNode[][] = [];
  let norms = generator.filter((node) => node.op === 'InstanceNormalization');
  for (const upsampling of generator.filter((node) => node.op === 'ConvTranspose')) {
    const before = new Set(graph.nodesBehind(upsampling.inputs));
    stages.push(norms.filter((norm) => before.has(norm)));
    norms = norms.filter((norm) => !before.has(norm));
  }
  return [...stages, norms].filter((stage) => stage.length > 0);
}

/**
 * Kitten begins and ends a sentence with a third of a second of silence, which costs as much as
 * speech. It predicts each frame's energy first, so the generator, which makes the samples, can
 * leave silent frames out. The waveform gets zeros there and keeps its length.
 */
export function skipSilence(graph: Graph): void {
  const decoder = findDecoderInputs(graph);
  if (!decoder) return;

  // The generator has two inputs: the features that it upsamples, and a tone, which is the Tanh of
  // the pitch's harmonics.
  const later = dependents(graph.nodes(), [decoder.pitch]);
  const features = later.find((node) => node.op === 'ConvTranspose' && readConvolution(graph, node))
    ?.inputs[0];
  const tone = later.find((node) => node.op === 'Tanh')?.outputs[0];
  if (!features || !tone) return;
  const generator = dependents(later, [features, tone]);
  const hasUnfusedNorm = generator.some((node) => node.op === 'ReduceMean');
  if (hasUnfusedNorm) return;

  const plan = planFrames(graph, decoder.energy);
  for (const norms of normsByStage(graph, generator)) countSkippedFrames(graph, norms, plan);
  const toneFrames = inFrames(graph, tone, [], plan.frameCount);
  graph.replace(
    tone,
    graph.add('Reshape', [graph.add('Gather', [toneFrames, plan.kept]), [1, -1, 1]]),
  );
  graph.replace(features, keptFeatures(graph, features, plan));
  graph.outputs.waveform = withZerosBetween(
    graph,
    graph.outputs.waveform,
    plan,
    graph.add('Shape', [toneFrames]),
  );
}
