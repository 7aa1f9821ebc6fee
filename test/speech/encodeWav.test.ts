import { encodeWav } from '../../src/speech/encodeWav';

const wavOf = (samples) =>
  Buffer.from(encodeWav({ samples: Float32Array.from(samples), sampleRate: 24_000 }));

test('the header describes mono 16-bit audio of the right length', () => {
  const fields = [
    '52494646 28000000 57415645',
    '666d7420 10000000 0100 0100 c05d0000 80bb0000 0200 1000',
    '64617461 04000000',
  ];

  expect(wavOf([0, 0]).toString('hex', 0, 44)).toBe(fields.join('').replaceAll(' ', ''));
});

test('samples past full scale are held there rather than wrapped', () => {
  const wav = wavOf([0.5, 1.7, -3]);

  expect([44, 46, 48].map((offset) => wav.readInt16LE(offset))).toEqual([16_383, 32_767, -32_767]);
});
