import type { onnx } from 'onnx-proto';
import { numbersIn } from './protos';

/** Each row along the first dimension is its integers times its scale. */
interface Quantised {
  integers: Int8Array | Int16Array;
  scales: number[];
}

export function quantise(tensor: onnx.TensorProto, bits: 8 | 16): Quantised {
  const weights = numbersIn(tensor);
  const rowLength = weights.length / Number(tensor.dims[0]);
  const largestInteger = 2 ** (bits - 1) - 1;
  const integers = bits === 8 ? new Int8Array(weights.length) : new Int16Array(weights.length);
  const scales: number[] = [];
  for (let start = 0; start < weights.length; start += rowLength) {
    const end = start + rowLength;
    let peak = 0;
    for (let at = start; at < end; at++) peak = Math.max(peak, Math.abs(weights[at]));
    const scale = peak / largestInteger || 1;
    for (let at = start; at < end; at++) integers[at] = Math.round(weights[at] / scale);
    scales.push(scale);
  }
  return { integers, scales };
}
