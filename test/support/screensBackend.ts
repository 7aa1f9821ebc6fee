// The real backend with quick voices, in a process of its own that all the screen tests share.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createScratchDatabase } from '../../dev/backend/ensureDatabase';
import { startDevBackend } from '../../dev/backend/startDevBackend';
import { writeQuickVoices } from './quickVoice';

const OFFERED_VOICES = {
  free: ['piper-ljspeech', 'piper-john', 'kokoro-af-heart'],
  reward: ['kokoro-am-michael'],
  premium: ['kokoro-af-nicole'],
  turbo: ['kitten-eleanor'],
};

async function main() {
  const voicesDir = await mkdtemp(join(tmpdir(), 'inkhum-test-'));
  await writeQuickVoices(voicesDir, Object.values(OFFERED_VOICES).flat());
  const database = await createScratchDatabase();
  const backend = await startDevBackend({
    databaseUrl: database.url,
    voicesDir,
    port: 0,
    allowedOrigins: [],
  });
  process.on('disconnect', async () => {
    await backend.stop();
    await Promise.all([database.drop(), rm(voicesDir, { recursive: true })]);
    process.exit();
  });
  process.send({ url: backend.url });
}

main().catch((error) => process.send({ failure: error.message }, () => process.exit(1)));
