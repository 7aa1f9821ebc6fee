import type { Graph, GraphNode, Value } from '../graph';
import { FLOAT } from '../protos';
import { lengthAlong, TIME_AXIS } from '../signal';
import type { FramePlan } from './framePlan';

/** Repeated for each channel, as GatherElements needs. It is ten times quicker than Gather here. */
function proxyMoments(graph: Graph, signal: Value, plan: FramePlan, momentsAFrame: Value): Value {
  const starts = graph.add('Mul', [graph.add('Unsqueeze', [plan.proxyPlaces, [1]]), momentsAFrame]);
  const moments = graph.add('Add', [starts, graph.add('Range', [0, momentsAFrame, 1])]);
  return graph.add('Expand', [
    graph.add('Reshape', [moments, [-1]]),
    graph.add('Concat', [[1], lengthAlong(graph, signal, 1), [1]], { axis: 0 }),
  ]);
}

/**
 * A norm averages over the whole sentence, so leaving silence out would change the speech. This
 * makes `norms`, whose signals have one shape, count the proxies again for the skipped frames.
 */
export function countSkippedFrames(graph: Graph, norms: GraphNode[], plan: FramePlan): void {
  const asFloat = (count: Value): Value => graph.add('Cast', [count], { to: FLOAT });
  const squared = (values: Value): Value => graph.add('Mul', [values, values]);
  const sumOf = (values: Value): Value =>
    graph.add('ReduceSum', [values, [0, TIME_AXIS]], { keepdims: 0 });

  const keptCount = graph.add('Size', [plan.kept]);
  const skippedCount = graph.add('Sub', [plan.frameCount, keptCount]);
  const proxyCount = graph.add('Max', [graph.add('Size', [plan.proxyPlaces]), 1]);
  const skippedPerProxy = graph.add('Div', [asFloat(skippedCount), asFloat(proxyCount)]);

  const [firstSignal] = norms[0].inputs;
  const length = graph.add('Squeeze', [lengthAlong(graph, firstSignal, TIME_AXIS)]);
  const momentsAFrame = graph.add('Div', [length, keptCount]);
  const skippedLength = graph.add('Mul', [skippedCount, momentsAFrame]);
  const wholeLength = asFloat(graph.add('Add', [length, skippedLength]));
  const inProxies = proxyMoments(graph, firstSignal, plan, momentsAFrame);

  function meanOf(values: Value): Value {
    const ofProxies = graph.add('GatherElements', [values, inProxies], { axis: TIME_AXIS });
    const skippedSum = graph.add('Mul', [sumOf(ofProxies), skippedPerProxy]);
    return graph.add('Div', [graph.add('Add', [sumOf(values), skippedSum]), wholeLength]);
  }

  for (const norm of norms) {
    const [signal] = norm.inputs;
    const mean = meanOf(signal);
    // Rounding can leave a nearly constant channel's below zero.
    const variance = graph.add('Relu', [
      graph.add('Sub', [meanOf(squared(signal)), squared(mean)]),
    ]);
    // The same operation as InstanceNormalization, but given its mean and variance.
    norm.op = 'BatchNormalization';
    norm.inputs.push(mean, variance);
  }
}
