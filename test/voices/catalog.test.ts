import { existsSync, readdirSync, statSync } from 'node:fs';
import { SAMPLE_SENTENCES } from '../../scripts/voices/sampleSentences';
import { findVoice } from '../../scripts/voices/sources';
import { packPath } from '../../scripts/voices/voiceFiles';
import { VOICE_PROFILES } from '../../src/voices/catalog';

const ofTier = (tier) => VOICE_PROFILES.filter((voice) => voice.tier === tier);
const languagesOf = (voices) => new Set(voices.map(({ language }) => language));
const previewed = VOICE_PROFILES.filter(({ sampleAsset }) => sampleAsset);

test('no two voices share an id', () => {
  expect(new Set(VOICE_PROFILES.map(({ id }) => id)).size).toBe(VOICE_PROFILES.length);
});

test('every voice has a pack and a sentence to be built with', () => {
  const lacking = VOICE_PROFILES.filter(
    ({ id, language }) =>
      !existsSync(packPath(findVoice(id).source.pack)) || !SAMPLE_SENTENCES[language],
  );

  expect(lacking.map(({ id }) => id)).toEqual([]);
});

test('more than 60 voices have a preview, in at least 8 languages', () => {
  expect(previewed.length).toBeGreaterThan(60);
  expect(languagesOf(previewed).size).toBeGreaterThanOrEqual(8);
});

test('the previews that voices name are the ones that are bundled', () => {
  const bundled = readdirSync('assets/previews').filter((name) => name !== 'index.ts');

  expect(new Set(previewed.map(({ sampleAsset }) => sampleAsset))).toEqual(
    new Set(bundled.map((name) => `assets/previews/${name}`)),
  );
});

test('the previews come to under 3 MB', () => {
  const bytes = previewed.reduce((total, { sampleAsset }) => total + statSync(sampleAsset).size, 0);

  expect(bytes).toBeLessThan(3_000_000);
});

test('every language has a free voice', () => {
  expect(languagesOf(ofTier('free'))).toEqual(languagesOf(VOICE_PROFILES));
});

test('English has two free Piper voices and one free Kokoro voice', () => {
  const english = ofTier('free').filter(({ language }) => language === 'en');

  expect(english.map(({ engine }) => engine)).toEqual(['piper', 'piper', 'kokoro']);
});

test('five voices are earned, at 2, 5, 10, 20 and 40 hours', () => {
  const hours = ofTier('reward').map(({ rewardHours }) => rewardHours);

  expect(hours.sort((a, b) => a - b)).toEqual([2, 5, 10, 20, 40]);
});
