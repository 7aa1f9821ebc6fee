import { createFolderFiles } from '../../scripts/node/folderFiles';
import { sentenceRequest } from '../../scripts/voices/sampleSentences';
import { createSpeaker } from '../../src/speech/createSpeaker';
import { createQuickOnnx, installQuickVoice, QUICK_TOKEN_IDS } from '../support/quickVoice';
import { scratchFolder } from '../support/scratch';

const SYMBOLS = new Map(Object.entries(QUICK_TOKEN_IDS).map(([symbol, id]) => [id, symbol]));

export const tokensOf = (inputs) => [...(inputs.input ?? inputs.input_ids).data].map(Number);

/** The symbols that a run was given, or with `voiced` only those it was to make sound for. */
export function textOf(inputs, { voiced = false } = {}) {
  return tokensOf(inputs)
    .filter((_, index) => !voiced || inputs.frame_limits.data[index] > 0)
    .map((token) => SYMBOLS.get(token) ?? '')
    .join('');
}

/** The real speaker on a quick voice. `answer` may change what the model gives back. */
export async function speakerWith({ id = 'piper-ljspeech', answer = (outputs) => outputs } = {}) {
  const root = scratchFolder();
  const files = createFolderFiles(root);
  const sessions = [];
  const runs = [];
  const onnx = {
    async load(path, { threads }) {
      const quick = await createQuickOnnx(files).load(path);
      const session = {
        threads,
        released: false,
        async run(inputs) {
          runs.push(inputs);
          return answer(await quick.run(inputs), inputs);
        },
        async release() {
          session.released = true;
        },
      };
      sessions.push(session);
      return session;
    },
  };

  const speaker = createSpeaker({ files, onnx });
  const install = (voiceId) => installQuickVoice(root, voiceId);
  const voice = await install(id);
  const prepare = (text, more) => speaker.prepare(voice, { ...sentenceRequest(text), ...more });
  async function say(text, more) {
    const utterance = await prepare(text, more);
    return utterance.render(0, utterance.words.length);
  }
  return { speaker, voice, files, sessions, runs, install, prepare, say };
}

export function expectWordsToTile({ wordTimings, durationMs }) {
  const starts = wordTimings.map(({ startMs }) => startMs);
  const ends = wordTimings.map(({ endMs }) => endMs);
  expect([...starts, durationMs]).toEqual([0, ...ends]);
  expect(ends).toEqual([...ends].sort((a, b) => a - b));
}
