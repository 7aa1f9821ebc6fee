import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import { PROJECT_ROOT } from '../../scripts/voices/folders';

const FIRST_VOICE_ID = 'piper-ljspeech';
const LATER_VOICE_IDS = [
  'kitten-eleanor',
  'piper-john',
  'kokoro-af-heart',
  'kokoro-am-michael',
  'kokoro-af-nicole',
];

/** Builds in another process, because preparing a model would hold up the backend. */
async function build(voiceIds: string[]): Promise<boolean> {
  const builder = spawn(
    process.execPath,
    ['--import', 'tsx', 'scripts/voices/main.ts', ...voiceIds],
    { cwd: PROJECT_ROOT, stdio: ['ignore', 'inherit', 'inherit'] },
  );
  if (builder.pid) setPriority(builder.pid, constants.priority.PRIORITY_LOW);
  process.once('exit', () => builder.kill());
  const [exitCode] = await once(builder, 'exit');
  return exitCode === 0;
}

/** The first voice, and then a voice of each engine and tier while the app is already in use. */
export async function prepareFirstVoices(): Promise<void> {
  console.log('Preparing the first voice…');
  if (!(await build([FIRST_VOICE_ID]))) {
    console.log(
      'Inkhum is running, but its first voice could not be fetched from the model hub.\n' +
        'Once the hub can be reached, or with MODELS_DIR set, run: npm run voices',
    );
    return;
  }
  console.log('The first voice is ready to download in the app. Preparing more…');
  await build(LATER_VOICE_IDS);
}
