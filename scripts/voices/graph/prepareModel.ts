import { onnx } from 'onnx-proto';
import type { EngineId } from '../../../src/types/voice';

const { FLOAT } = onnx.TensorProto.DataType;

/**
 * Turns a model as its makers export it into the one the app runs: the same inputs, and two
 * float32 outputs, `waveform` and `durations` (frames a token).
 */
export function prepareModel(stock: Uint8Array, engine: EngineId): Uint8Array {
  const model = onnx.ModelProto.decode(stock);
  const graph = model.graph as onnx.GraphProto;
  const nodes = graph.node as onnx.NodeProto[];
  const aside = (name: string): string =>
    name === 'waveform' || name === 'durations' ? `stock/${name}` : name;
  for (const node of nodes) {
    node.input = node.input.map(aside);
    node.output = node.output.map(aside);
  }
  const rounding = nodes.find((node) => node.opType === (engine === 'piper' ? 'Ceil' : 'Round'));
  if (!rounding) throw new Error('This model predicts no durations.');
  const clip = nodes.find((node) => node.opType === 'Clip' && node.input[0] === rounding.output[0]);
  const sources = {
    waveform: aside(graph.output[0].name as string),
    durations: (clip ?? rounding).output[0],
  };
  graph.output = Object.entries(sources).map(([name, source]) => {
    const to = { name: 'to', type: onnx.AttributeProto.AttributeType.INT, i: FLOAT };
    graph.node.push({ opType: 'Cast', input: [source], output: [name], attribute: [to] });
    return { name, type: { tensorType: { elemType: FLOAT } } };
  });
  return onnx.ModelProto.encode(model).finish();
}
