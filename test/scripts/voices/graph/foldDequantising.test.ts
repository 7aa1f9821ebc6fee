import { Float16Array } from '@petamoriken/float16';
import { FLOAT, FLOAT16, rawTensor } from '../../../../scripts/voices/graph/protos';
import { foldDequantising } from '../../../../scripts/voices/graph/steps/foldDequantising';
import { difference, opsIn, randomTensor, rewritten, tinyModel } from './tinyGraph';

const INT4 = 22;

/** Rows of five weights in blocks of three, so that the last block is short. */
function blockQuantised({ withZeroPoints }) {
  return tinyModel((graph, input) => {
    const integers = graph.constant(
      rawTensor(INT4, Uint8Array.of(0x87, 0x1f, 0x3a, 0x05, 0xc6), [2, 5]),
    );
    const scales = graph.constant(
      rawTensor(FLOAT16, new Uint8Array(Float16Array.of(0.1, 0.7, 1.3, 9).buffer), [2, 2]),
    );
    const zeroPoints = withZeroPoints
      ? [graph.constant(rawTensor(INT4, Uint8Array.of(1, 2), [2, 2]))]
      : [];
    const weights = graph.add('DequantizeLinear', [integers, scales, ...zeroPoints], {
      axis: 1,
      block_size: 3,
    });
    return graph.add('Mul', [input, graph.add('Cast', [weights], { to: FLOAT })]);
  });
}

test('4-bit weights unpack to exactly the same numbers', async () => {
  const model = blockQuantised({ withZeroPoints: false });

  const folded = rewritten(model, foldDequantising);

  expect(opsIn(folded)).not.toContain('DequantizeLinear');
  expect(await difference(model, folded, randomTensor([2, 5]))).toBe(0);
});

test('weights with zero points are left as they are', () => {
  const model = blockQuantised({ withZeroPoints: true });

  expect(opsIn(rewritten(model, foldDequantising))).toEqual(opsIn(model));
});
