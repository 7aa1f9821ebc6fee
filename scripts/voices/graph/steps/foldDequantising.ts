import type { Graph } from '../graph';
import { FLOAT, integersOf } from '../protos';

/**
 * Kitten stores weights as small integers with a scale for each block. onnxruntime works out
 * constant expressions once, at load, but never DequantizeLinear, which it repeats on every run.
 * This says the same with a Cast and a Mul.
 */
export function foldDequantising(graph: Graph): void {
  for (const node of graph.nodes('DequantizeLinear')) {
    const [integers, scales, zeroPoints] = node.inputs;
    const shape = graph.constants.get(integers)?.dims;
    const resultType = graph.constants.get(scales)?.dataType;
    const [blockSize] = integersOf(node, 'block_size');
    if (!shape || !resultType || !blockSize || zeroPoints) continue;

    const [axis = 1] = integersOf(node, 'axis');
    const positions = graph.add('Range', [0, Number(shape.at(axis)), 1]);
    const blocks = graph.add('Div', [positions, blockSize]);
    const scaleOfEach = graph.add('Gather', [graph.add('Cast', [scales], { to: FLOAT }), blocks], {
      axis,
    });
    const weights = graph.add('Mul', [graph.add('Cast', [integers], { to: FLOAT }), scaleOfEach]);
    graph.replace(node.outputs[0], graph.add('Cast', [weights], { to: resultType }));
  }
}
