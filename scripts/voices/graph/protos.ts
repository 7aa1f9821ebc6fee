import { Float16Array } from '@petamoriken/float16';
import { onnx } from 'onnx-proto';

export const { BOOL, FLOAT, FLOAT16, INT8, INT16, INT32, INT64 } = onnx.TensorProto.DataType;
const { AttributeType } = onnx.AttributeProto;

export type Attributes = Record<string, number | number[] | string | { float: number }>;

export function toAttributes(attributes: Attributes): onnx.IAttributeProto[] {
  return Object.entries(attributes).map(([name, value]) => {
    if (typeof value === 'number') return { name, type: AttributeType.INT, i: value };
    if (typeof value === 'string')
      return { name, type: AttributeType.STRING, s: Buffer.from(value) };
    if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
    return { name, type: AttributeType.FLOAT, f: value.float };
  });
}

/** The integer or integers of an attribute; none if the node leaves it at its default. */
export function integersOf(node: { attributes: onnx.IAttributeProto[] }, name: string): number[] {
  const attribute = node.attributes.find((candidate) => candidate.name === name);
  if (attribute?.type === AttributeType.INT) return [Number(attribute.i)];
  return attribute?.ints?.map(Number) ?? [];
}

export function rawTensor(
  dataType: number,
  data: ArrayBufferView,
  dims: number[],
): onnx.TensorProto {
  const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
  return new onnx.TensorProto({ dataType, dims, rawData });
}

export function floatTensor(numbers: ArrayLike<number>, dims: number[]): onnx.TensorProto {
  return rawTensor(FLOAT, new Float32Array(numbers), dims);
}

export function integerTensor(numbers: number | number[]): onnx.TensorProto {
  const dims = Array.isArray(numbers) ? [numbers.length] : [];
  return rawTensor(INT64, BigInt64Array.from([numbers].flat(), BigInt), dims);
}

/** The contents of a float or int64 tensor; none for any other type. */
export function numbersIn(tensor: onnx.TensorProto): ArrayLike<number> {
  // Copied, because a tensor may lie at any offset of the file and typed arrays must be aligned.
  const { buffer } = new Uint8Array(tensor.rawData);
  const isRaw = buffer.byteLength > 0;
  if (tensor.dataType === FLOAT) return isRaw ? new Float32Array(buffer) : tensor.floatData;
  if (tensor.dataType === FLOAT16) return new Float16Array(buffer);
  if (tensor.dataType !== INT64) return [];
  return isRaw ? Array.from(new BigInt64Array(buffer), Number) : tensor.int64Data.map(Number);
}

export function sizeOf(tensor: onnx.TensorProto): number {
  return tensor.dims.map(Number).reduce((size, dim) => size * dim, 1);
}

/** Declares an input or output. Without `rank`, its shape is left open. */
export function declareTensor(name: string, elemType: number, rank?: number): onnx.ValueInfoProto {
  const shape = rank === undefined ? null : { dim: Array.from({ length: rank }, () => ({})) };
  return new onnx.ValueInfoProto({ name, type: { tensorType: { elemType, shape } } });
}

export function declareFloatSequence(name: string): onnx.ValueInfoProto {
  const elemType = { tensorType: { elemType: FLOAT } };
  return new onnx.ValueInfoProto({ name, type: { sequenceType: { elemType } } });
}
