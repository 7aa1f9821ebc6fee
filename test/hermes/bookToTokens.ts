import { detectLanguage } from '../../src/books/detectLanguage';
import { readEpub } from '../../src/books/epub/readEpub';
import { searchTextOf } from '../../src/books/search/searchBook';
import { segmentChapter } from '../../src/books/sentences/segmentChapter';
import { ENGINES } from '../../src/speech/engines';
import { openPack } from '../../src/speech/pronunciation/openPack';
import { runModel } from '../../src/speech/runModel';
import { writeScript } from '../../src/speech/script';
import { idleJob } from '../books/idleJob';

const NO_SOUND = { type: 'float32', data: new Float32Array(0) };

/** Everything from an EPUB's bytes to the token ids that Piper is fed. */
export async function main({ epub, pack, config }) {
  const tokens = [];
  const session = {
    async run({ input }) {
      tokens.push(Array.from(input.data, Number));
      return {
        waveform: NO_SOUND,
        durations: { type: 'float32', data: new Float32Array(input.data.length) },
      };
    },
  };

  const manuscript = await readEpub(epub, idleJob);
  const language = await detectLanguage(manuscript, idleJob);
  const blocks = manuscript.chapters.flatMap((chapter) => chapter.blocks);
  const { segments } = await segmentChapter(blocks, language, idleJob.breathe);

  const voice = { language, config, session, engine: ENGINES.piper, pronouncer: openPack(pack) };
  for (const segment of segments.filter(({ skipped }) => !skipped)) {
    const { beats } = writeScript(voice, { ...segment, respellings: new Map() });
    await runModel(voice, { beats, from: 0, to: beats.length });
  }
  return {
    title: manuscript.title,
    language,
    segments,
    searchText: searchTextOf(segments),
    tokens,
  };
}
