import type { Tensor } from '../../types/onnx';
import { floatTensor, integerTensor, type EngineRequest } from './engine';

export const STYLE_WIDTH = 256;

/** The inputs of Kokoro and Kitten, whose voices are tables with a style for each text length. */
export function styledInputs(
  { tokens, styles }: EngineRequest,
  styleRow: number,
): Record<string, Tensor> {
  const start = Math.min(styleRow * STYLE_WIDTH, styles.length - STYLE_WIDTH);
  return {
    input_ids: integerTensor(tokens, [1, tokens.length]),
    style: floatTensor(styles.subarray(start, start + STYLE_WIDTH), [1, STYLE_WIDTH]),
    speed: floatTensor([1]),
  };
}
