import { Float16Array } from '@petamoriken/float16';
import type { onnx } from 'onnx-proto';
import { dependents, type Graph, type Value } from '../graph';
import { FLOAT, FLOAT16, INT16, INT8, numbersIn, rawTensor, sizeOf } from '../protos';
import { timingAndPitchNodes } from '../signal';

const FEWEST_WEIGHTS = 4096;

const FORMATS = {
  8: { dataType: INT8, Integers: Int8Array, largest: 127 },
  16: { dataType: INT16, Integers: Int16Array, largest: 32_767 },
};

type Bits = keyof typeof FORMATS;

/** Each row along the first dimension is its integers times its scale. */
interface Narrowed {
  integers: Value;
  scales: number[];
}

function narrow(graph: Graph, tensor: onnx.TensorProto, bits: Bits): Narrowed {
  const { dataType, Integers, largest } = FORMATS[bits];
  const weights = numbersIn(tensor);
  const dims = tensor.dims.map(Number);
  const rowLength = weights.length / dims[0];
  const integers = new Integers(weights.length);
  const scales: number[] = [];
  for (let start = 0; start < weights.length; start += rowLength) {
    const end = start + rowLength;
    let peak = 0;
    for (let at = start; at < end; at++) peak = Math.max(peak, Math.abs(weights[at]));
    const scale = peak / largest || 1;
    for (let at = start; at < end; at++) integers[at] = Math.round(weights[at] / scale);
    scales.push(scale);
  }
  return { integers: graph.constant(rawTensor(dataType, integers, dims)), scales };
}

function widenedAtLoad(graph: Graph, tensor: onnx.TensorProto, bits: Bits): Value {
  const { integers, scales } = narrow(graph, tensor, bits);
  const column = tensor.dims.map((_, axis) => (axis === 0 ? scales.length : 1));
  return graph.add('Mul', [
    graph.add('Cast', [integers], { to: FLOAT }),
    graph.floats(scales, column),
  ]);
}

/** onnxruntime never works out DequantizeLinear at load, so these stay small in memory too. */
function widenedOnEachRun(graph: Graph, tensor: onnx.TensorProto): Value {
  const { integers, scales } = narrow(graph, tensor, 8);
  return graph.add('DequantizeLinear', [integers, graph.floats(scales)], { axis: 0 });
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
 * Stores Piper's weights as 16-bit integers, which shift a duration less often than float16 does.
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
 * Leaves Kokoro's timing and pitch exact. Weights that earlier steps rework at load make the
 * waveform itself, and get 16 bits. The rest, half of the model, work once a frame and bear 8.
 */
export function narrowKokoroWeights(graph: Graph): void {
  const inputs = graph.inputs.map(({ name }) => name);
  const keptExact = new Set([...timingAndPitchNodes(graph)].flatMap((node) => node.inputs));
  const usedAsStored = new Set(dependents(graph.nodes(), inputs).flatMap((node) => node.inputs));
  for (const [value, tensor] of largeWeights(graph)) {
    if (keptExact.has(value)) continue;
    graph.replace(
      value,
      usedAsStored.has(value) ? widenedOnEachRun(graph, tensor) : asFloat16(graph, tensor),
    );
  }
}
