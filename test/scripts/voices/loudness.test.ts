import { loudnessOf } from '../../../scripts/voices/loudness';

test('pauses do not make a voice seem quieter', () => {
  const samples = new Float32Array(4000).fill(0.2, 1000, 2000);

  expect(loudnessOf({ samples, sampleRate: 1000 })).toBeCloseTo(0.2);
});
