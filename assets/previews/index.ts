// Written by `npm run voices -- --previews`.
export const PREVIEWS: Record<string, number> = {
  'kitten-eleanor': require('./kitten-eleanor.m4a'),
  'kokoro-af-heart': require('./kokoro-af-heart.m4a'),
  'piper-john': require('./piper-john.m4a'),
  'piper-ljspeech': require('./piper-ljspeech.m4a'),
};
