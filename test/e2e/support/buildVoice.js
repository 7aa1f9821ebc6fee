const { spawnSync } = require('node:child_process');

const HUB_UNREACHABLE = /Could not download/;

/** Builds the real voice before the journeys. Its model downloads only the first time. */
module.exports = async function buildVoice() {
  const builder = ['--import', 'tsx', 'scripts/voices/main.ts', 'piper-ljspeech'];
  const { status, stderr } = spawnSync(process.execPath, builder, { encoding: 'utf8' });
  if (status === 0) return;
  if (process.env.CI || !HUB_UNREACHABLE.test(stderr)) throw new Error(stderr);

  console.warn('\nThe journeys with a real voice are skipped: the model hub cannot be reached.');
  process.env.TEST_WITHOUT_VOICE = 'true';
};
