import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { canRunHermes, runOnHermes } from '../../dev/hermes/runOnHermes';
import { packPath } from '../../scripts/voices/voiceFiles';
import { SHORT_NOVEL, shortNovel } from '../support/epubs';
import { QUICK_TOKEN_IDS } from '../support/quickVoice';
import { main } from './bookToTokens';

// hermes-engine-cli has no build for Linux on Arm.
const testOnHermes = canRunHermes ? test : test.skip;

const AWKWARD_CHAPTER = {
  title: 'Chapter IV',
  html: `<h2>CHAPTER IV.<br/>The Caf&eacute;</h2>
    <p><img alt="O"/>N THE 21st of May, 1907, Dr. Zoë Quillfeather paid $3.50 for ﬁve lamps.<sup><a href="#n">1</a></sup>
    “Henry VIII wouldn’t walk 12 km—not at 6:45 a.m.!” she said… Only 40% of 1,250 agreed.</p>
    <hr/><p>The tide is out,<br/>The gulls are in.</p><p id="n">A note.</p>`,
};

testOnHermes('a book becomes the same Piper tokens on Hermes as on Node', async () => {
  const input = {
    epub: await shortNovel({ chapters: [...SHORT_NOVEL.chapters, AWKWARD_CHAPTER] }),
    pack: new Uint8Array(gunzipSync(readFileSync(packPath('en-us')))),
    config: { alphabet: 'piper', tokenIds: QUICK_TOKEN_IDS, samplesPerFrame: 256 },
  };
  const onNode = await main(input);

  const onHermes = await runOnHermes(require.resolve('./bookToTokens'), input);

  // Two empty results would be equal too.
  expect(onNode.tokens.flat().length).toBeGreaterThan(1000);
  expect(onHermes).toEqual(onNode);
});
