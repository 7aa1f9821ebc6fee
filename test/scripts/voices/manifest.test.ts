import fs from 'node:fs/promises';
import { join } from 'node:path';
import { buildVoices } from '../../../scripts/voices/buildVoices';
import { ModelUnavailableError } from '../../../scripts/voices/hub';
import { publish, readManifest } from '../../../scripts/voices/manifest';
import { recipeOf } from '../../../scripts/voices/recipe';
import { findVoice } from '../../../scripts/voices/sources';
import { describeBuilt, writeVoiceFile } from '../../../scripts/voices/voiceFiles';
import { scratchFolder } from '../../support/scratch';

async function publishVoice(voicesDir, id, model, recipe = recipeOf(findVoice(id).source)) {
  const draftDir = scratchFolder();
  const file = await writeVoiceFile(draftDir, 'model', 'piper', model);
  await publish({ ...describeBuilt(findVoice(id).profile, [file]), recipe }, draftDir, voicesDir);
  return file.name;
}

/** With nowhere to get a model from, any attempt to build fails. */
function buildWithoutModels(voicesDir, ids, options) {
  const nowhere = { modelsDir: undefined, cacheDir: scratchFolder(), hubUrl: 'none:' };
  return buildVoices(ids, { voicesDir, ...nowhere, ...options });
}

test('voices published at the same moment are all listed', async () => {
  const voicesDir = scratchFolder();
  const ids = ['piper-cori', 'piper-john', 'piper-ljspeech'];

  await Promise.all(ids.map((id) => publishVoice(voicesDir, id, id)));

  expect((await readManifest(voicesDir)).map(({ id }) => id).sort()).toEqual(ids);
});

test('a replaced file is deleted', async () => {
  const voicesDir = scratchFolder();
  await publishVoice(voicesDir, 'piper-john', 'old');

  const newName = await publishVoice(voicesDir, 'piper-john', 'new');

  expect(await fs.readdir(join(voicesDir, 'files'))).toEqual([newName]);
});

test('a replaced file stays while another voice uses it', async () => {
  const voicesDir = scratchFolder();
  const oldName = await publishVoice(voicesDir, 'piper-john', 'old');
  await publishVoice(voicesDir, 'piper-cori', 'old');

  await publishVoice(voicesDir, 'piper-john', 'new');

  expect(await fs.readdir(join(voicesDir, 'files'))).toContain(oldName);
});

test('a voice that is up to date is not built again', async () => {
  const voicesDir = scratchFolder();
  await publishVoice(voicesDir, 'piper-john', 'weights');

  expect(await buildWithoutModels(voicesDir, ['piper-john'])).toMatchObject([{ id: 'piper-john' }]);
});

test('a voice that other code made is built again', async () => {
  const voicesDir = scratchFolder();
  await publishVoice(voicesDir, 'piper-john', 'weights', { model: 'earlier', voice: 'earlier' });

  await expect(buildWithoutModels(voicesDir, ['piper-john'])).rejects.toThrow(
    ModelUnavailableError,
  );
});

test('a voice that has lost a file is built again', async () => {
  const voicesDir = scratchFolder();
  await fs.rm(join(voicesDir, 'files', await publishVoice(voicesDir, 'piper-john', 'weights')));

  await expect(buildWithoutModels(voicesDir, ['piper-john'])).rejects.toThrow(
    ModelUnavailableError,
  );
});

test('after a voice that fails, the next is still tried', async () => {
  const onFailure = jest.fn();

  await buildWithoutModels(scratchFolder(), ['piper-john', 'piper-cori'], { onFailure });

  expect(onFailure.mock.calls.map(([id]) => id)).toEqual(['piper-john', 'piper-cori']);
});

test('a voice that fails leaves nothing behind', async () => {
  const voicesDir = scratchFolder();

  await buildWithoutModels(voicesDir, ['piper-john'], { onFailure() {} });

  expect(await fs.readdir(voicesDir)).toEqual([]);
});

test("an interrupted build's draft is cleared", async () => {
  const voicesDir = scratchFolder();
  await fs.mkdir(join(voicesDir, 'voice-draft-interrupted'));
  await fs.utimes(join(voicesDir, 'voice-draft-interrupted'), 1, 1);

  await buildWithoutModels(voicesDir, []);

  expect(await fs.readdir(voicesDir)).toEqual([]);
});

test("a running build's draft is left alone", async () => {
  const voicesDir = scratchFolder();
  await fs.mkdir(join(voicesDir, 'voice-draft-running'));

  await buildWithoutModels(voicesDir, []);

  expect(await fs.readdir(voicesDir)).toEqual(['voice-draft-running']);
});
