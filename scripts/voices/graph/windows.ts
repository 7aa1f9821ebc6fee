import type { Convolution } from './convolution';
import { dependents, type Graph, type GraphNode, redirect, type Value } from './graph';
import { BOOL, declareFloatSequence, declareTensor, INT64 } from './protos';
import { lengthAlong, TIME_AXIS } from './signal';

/** How a signal relates to the window that it is made from. */
export interface Stretch {
  /** Its moments for each one of the window. */
  rate: number;
  /** How many of its moments at either end come out wrong for lack of neighbours. */
  spoiled: number;
}

/** Null if the layer would shift or shorten a window. */
export function stretchThrough(
  node: GraphNode,
  layer: Convolution,
  before: Stretch,
): Stretch | null {
  const { taps, dilation, stride, padBefore, padAfter } = layer;
  const isCentred = padBefore === padAfter && (taps - 1) * dilation + 1 === stride + 2 * padBefore;
  if (!isCentred || (node.op === 'Conv' && stride > 1)) return null;
  return { rate: before.rate * stride, spoiled: before.spoiled * stride + padBefore };
}

function roundDown(graph: Graph, count: Value, unit: number): Value {
  return graph.add('Sub', [count, graph.add('Mod', [count, unit])]);
}

/**
 * Moves the nodes between `source` and `result` into a Loop that takes up to `moments` at a time.
 * Each window's length is a multiple of `unit`, and the source must hold one with both its margins.
 */
export function computeInWindows(
  graph: Graph,
  source: Value,
  result: Value,
  stretch: Stretch,
  moments: number,
  unit = 1,
): void {
  const [index, goesOn, pieces] = [graph.newValue(), graph.newValue(), graph.newValue()];
  const margin = Math.ceil(stretch.spoiled / stretch.rate);

  const length = lengthAlong(graph, source, TIME_AXIS);
  const size = roundDown(graph, graph.add('Min', [length, moments]), unit);
  const kept = graph.add('Max', [graph.add('Sub', [size, 2 * margin]), 1]);

  const start = graph.add('Mul', [index, kept]);
  const neededFrom = graph.add('Max', [graph.add('Sub', [start, margin]), 0]);
  const to = graph.add('Min', [graph.add('Add', [neededFrom, size]), length]);
  // The last window makes up a whole unit by starting early.
  const needed = graph.add('Sub', [to, neededFrom]);
  const from = graph.add('Sub', [to, roundDown(graph, graph.add('Add', [needed, unit - 1]), unit)]);
  const window = graph.add('Slice', [source, from, to, [TIME_AXIS]]);
  redirect(dependents(graph.nodesBehind([result]), [source]), source, window);

  const keptFrom = graph.add('Mul', [graph.add('Sub', [start, from]), stretch.rate]);
  const keptTo = graph.add('Add', [keptFrom, graph.add('Mul', [kept, stretch.rate])]);
  const piece = graph.add('Slice', [result, keptFrom, keptTo, [TIME_AXIS]]);

  const roundedUp = graph.add('Add', [length, graph.add('Sub', [kept, 1])]);
  const allPieces = graph.newValue();
  graph.insert({
    op: 'Loop',
    inputs: [graph.add('Div', [roundedUp, kept]), '', graph.add('SequenceEmpty', [])],
    outputs: [allPieces],
    attributes: [],
    body: {
      inputs: [
        declareTensor(index, INT64, 0),
        declareTensor(goesOn, BOOL, 0),
        declareFloatSequence(pieces),
      ],
      outputs: [
        declareTensor(graph.add('Identity', [goesOn]), BOOL, 0),
        declareFloatSequence(graph.add('SequenceInsert', [pieces, piece])),
      ],
    },
  });
  graph.replace(result, graph.add('ConcatFromSequence', [allPieces], { axis: TIME_AXIS }));
}
