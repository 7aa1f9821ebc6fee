import { z } from 'zod';

/** The `config` file that the voice builder writes for each voice, whatever its engine. */
export const voiceConfigSchema = z.object({
  sampleRate: z.number().positive(),
  samplesPerFrame: z.number().positive(),
  /** Brings the model's output to the loudness that all voices share. */
  gain: z.number().positive(),
  /** How the pack's phonemes are respelled for the model. */
  alphabet: z.enum([
    'piper',
    'piper-gliding',
    'piper-american',
    'piper-german',
    'piper-italian',
    'piper-russian',
    'piper-brazilian',
    'misaki',
    'misaki-american',
    'misaki-british',
  ]),
  /** The model's token for each symbol of one or two characters. */
  tokenIds: z.record(z.string(), z.number()),
  /** Piper's noise, length and duration noise. */
  scales: z.array(z.number()).length(3).optional(),
});

export type VoiceConfig = z.infer<typeof voiceConfigSchema>;
