import { Float16Array } from '@petamoriken/float16';
import type { onnx } from 'onnx-proto';
import type { Graph, Value } from '../graph';
import { FLOAT, FLOAT16, INT16, INT8, numbersIn, rawTensor, sizeOf } from '../protos';
import { quantise } from '../quantise';
import { timingAndPitchNodes } from '../signal';

const FEWEST_WEIGHTS = 4096;
/** Kokoro's small layers, its last among them, save little room at 8 bits and cost much accuracy. */
const FEWEST_KOKORO_WEIGHTS_FOR_8_BITS = 70_000;

function widenedAtLoad(graph: Graph, tensor: onnx.TensorProto, bits: 8 | 16): Value {
  const { integers, scales } = quantise(tensor, bits);
  const dims = tensor.dims.map(Number);
  const stored = graph.constant(rawTensor(bits === 8 ? INT8 : INT16, integers, dims));
  const column = dims.map((dim, axis) => (axis === 0 ? dim : 1));
  return graph.add('Mul', [
    graph.add('Cast', [stored], { to: FLOAT }),
    graph.floats(scales, column),
  ]);
}

/** onnxruntime never works out DequantizeLinear at load, so these stay small in memory too. */
function widenedOnEachRun(graph: Graph, tensor: onnx.TensorProto): Value {
  const { integers, scales } = quantise(tensor, 8);
  const stored = graph.constant(rawTensor(INT8, integers, tensor.dims.map(Number)));
  return graph.add('DequantizeLinear', [stored, graph.floats(scales)], { axis: 0 });
}

/** Widening takes one step, not two, and onnxruntime holds each step's result while it loads. */
function asFloat16(graph: Graph, tensor: onnx.TensorProto): Value {
  const { buffer } = new Float16Array(numbersIn(tensor));
  const halves = rawTensor(FLOAT16, new Uint8Array(buffer), tensor.dims.map(Number));
  return graph.add('Cast', [graph.constant(halves)], { to: FLOAT });
}

/** In the order in which the model first uses them. */
function largeWeights(graph: Graph): Map<Value, onnx.TensorProto> {
  const weights = new Map<Value, onnx.TensorProto>();
  for (const value of graph.nodes().flatMap((node) => node.inputs)) {
    const tensor = graph.constants.get(value);
    const isLarge = tensor && tensor.dims.length > 1 && sizeOf(tensor) >= FEWEST_WEIGHTS;
    if (isLarge && tensor.dataType === FLOAT) weights.set(value, tensor);
  }
  return weights;
}

/** The layers of Piper's flow that double the channels over five taps. */
function isGate(tensor: onnx.TensorProto): boolean {
  const [outChannels, inChannels, taps] = tensor.dims.map(Number);
  return outChannels === 2 * inChannels && taps === 5;
}

/**
 * Stores Piper's weights as 16-bit integers, which are more exact here than float16.
 * That alone just misses half the size, so the later gates, which bear it best, get 8 bits.
 */
export function narrowPiperWeights(graph: Graph): void {
  const weights = largeWeights(graph);
  const gates = [...weights.values()].filter(isGate);
  const laterGates = gates.slice(Math.ceil(gates.length / 2));
  for (const [value, tensor] of weights) {
    graph.replace(value, widenedAtLoad(graph, tensor, laterGates.includes(tensor) ? 8 : 16));
  }
}

/**
 * Leaves Kokoro's timing and pitch exact. The tiled convolutions and the upsamplings get 16 bits:
 * they make the waveform itself, and their weights must be rearranged at load, not on each run. The
 * other large layers bear 8.
 */
export function narrowKokoroWeights(graph: Graph): void {
  const keptExact = new Set([...timingAndPitchNodes(graph)].flatMap((node) => node.inputs));
  const rearranging = [...graph.nodes('Einsum'), ...graph.nodes('Reshape')];
  const rearranged = new Set(rearranging.flatMap((node) => node.inputs));
  for (const [value, tensor] of largeWeights(graph)) {
    if (keptExact.has(value)) continue;
    const needs16Bits = rearranged.has(value) || sizeOf(tensor) < FEWEST_KOKORO_WEIGHTS_FOR_8_BITS;
    const narrowed = needs16Bits ? asFloat16(graph, tensor) : widenedOnEachRun(graph, tensor);
    graph.replace(value, narrowed);
  }
}
