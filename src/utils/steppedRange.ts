export interface SteppedRange {
  min: number;
  max: number;
  step: number;
}

export function snapToStep(value: number, { min, max, step }: SteppedRange): number {
  const stepped = min + Math.round((value - min) / step) * step;
  // Tenths do not add up exactly in binary: 0.5 + 7 × 0.1 is 1.2000000000000002.
  return Math.min(max, Math.max(min, Number(stepped.toFixed(6))));
}
