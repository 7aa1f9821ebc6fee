import type { Graph, GraphNode, Value } from './graph';
import { integersOf } from './protos';

/** A Conv or ConvTranspose along time, in which every output channel reads every input channel. */
export interface Convolution {
  weights: Value;
  bias: Value | undefined;
  inChannels: number;
  outChannels: number;
  taps: number;
  dilation: number;
  stride: number;
  padBefore: number;
  padAfter: number;
  /** Its signal's length is always a multiple of this. */
  lengthUnit: number;
}

/** The nodes that unpack or scale stored weights, and keep their shape. */
const UNPACKING_OPS = ['Cast', 'DequantizeLinear', 'Identity', 'Mul'];

function shapeOfWeights(graph: Graph, weights: Value): number[] {
  const node = graph.producer(weights);
  if (node && UNPACKING_OPS.includes(node.op)) return shapeOfWeights(graph, node.inputs[0]);
  return graph.constants.get(weights)?.dims.map(Number) ?? [];
}

/** Null for any other node, and for the kinds of convolution that no rewrite handles. */
export function readConvolution(graph: Graph, node: GraphNode): Convolution | null {
  if (node.op !== 'Conv' && node.op !== 'ConvTranspose') return null;
  const [, weights, bias] = node.inputs;
  const shape = shapeOfWeights(graph, weights);
  const [groups = 1] = integersOf(node, 'group');
  const [extraOutput = 0] = integersOf(node, 'output_padding');
  const pads = integersOf(node, 'pads');
  if (shape.length !== 3 || pads.length !== 2 || groups !== 1 || extraOutput !== 0) return null;

  const [dilation = 1] = integersOf(node, 'dilations');
  const [stride = 1] = integersOf(node, 'strides');
  const [inChannels, outChannels] = node.op === 'Conv' ? [shape[1], shape[0]] : shape;
  const [padBefore, padAfter] = pads;
  const taps = shape[2];
  const sizes = { inChannels, outChannels, taps, dilation, stride, padBefore, padAfter };
  return { weights, bias, ...sizes, lengthUnit: node.lengthUnit ?? 1 };
}
