import { openSettingsStore } from '../../src/stores/settings';
import { memoryStorage } from '../support/memoryStorage';

const open = (storage) => openSettingsStore(storage, jest.fn());

test('a change is there after a restart', async () => {
  const storage = memoryStorage();
  (await open(storage)).setState({ speed: 1.7 });

  expect((await open(storage)).getState().speed).toBe(1.7);
});

test('one damaged value falls back without costing the others', async () => {
  const storage = memoryStorage({ settings: '{"speed":99,"themeId":"dark"}' });

  expect((await open(storage)).getState()).toMatchObject({ speed: 1, themeId: 'dark' });
});

test.each(['{"speed":', 'null', '[]'])('settings saved as %s give the defaults', async (text) => {
  expect((await open(memoryStorage({ settings: text }))).getState().themeId).toBe('system');
});

test('a save that fails is passed on', async () => {
  const failure = new Error('full');
  const onSaveFailed = jest.fn();
  const storage = { ...memoryStorage(), setItem: () => Promise.reject(failure) };

  (await openSettingsStore(storage, onSaveFailed)).setState({ speed: 2 });
  await Promise.resolve();

  expect(onSaveFailed).toHaveBeenCalledWith(failure);
});

test.each(['{"analyticsOn":fal', '{"analyticsOn":"?"}'])(
  'settings damaged into %s do not turn analytics back on',
  async (text) => {
    expect((await open(memoryStorage({ settings: text }))).getState().analyticsOn).toBe(false);
  },
);
