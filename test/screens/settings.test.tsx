import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PALETTES } from '../../src/theme';
import { launchApp, press } from '../support/launchApp';
import { playBook } from '../support/listening';

const heading = (name) => screen.findByRole('heading', { name });

async function chooseTheme(name) {
  await press('Settings', 'tab');
  await press(/^Theme/);
  await press(name, 'radio');
}

test('a chosen theme colours the screen at once', async () => {
  await launchApp();

  await chooseTheme('Dark');

  expect(await heading('Appearance')).toHaveStyle({ color: PALETTES.dark.colors.ink });
});

test('a premium theme leads a free listener to the paywall', async () => {
  await launchApp();

  await chooseTheme('Vellum, Premium');

  expect(await screen.findByRole('button', { name: /^Restore/ })).toBeVisible();
});

test('a premium theme gives way while premium has lapsed', async () => {
  await launchApp({ plan: 'lapsed', settings: { themeId: 'pinewood' } });

  expect(await heading('Library')).toHaveStyle({ color: PALETTES.light.colors.ink });
});

test('clearing the cache removes the audio that was heard', async () => {
  const app = await launchApp({ books: 1, voices: ['piper-ljspeech'] });
  await playBook(app);
  await app.advance(20_000);
  await app.restart();
  const [{ filePath }] = await app.phone.sqlite.all(
    'SELECT filePath FROM chunks ORDER BY createdAt, rowid',
  );
  await press('Settings', 'tab');

  await press('Clear cache');
  await press('Clear audio');

  await waitFor(async () => expect(await app.phone.files.size(filePath)).toBeNull());
});

describe('a respelling made in Settings', () => {
  beforeEach(async () => {
    await launchApp();
    await press('Settings', 'tab');
    await press(/^Pronunciations/);
    await press('Respell a word');
    fireEvent.changeText(await screen.findByLabelText('Printed word'), 'Niamh');
    fireEvent.changeText(await screen.findByLabelText('Say it as'), 'neev');
    await press('Save');
  });

  test('is listed', async () => {
    expect(await screen.findByText('Said as “neev”')).toBeVisible();
  });

  test('can be removed', async () => {
    await press(/Said as “neev”/);
    await press('Remove this respelling');

    expect(await screen.findByText('Have names said your way')).toBeVisible();
  });
});

test("a licence's row opens its full text", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await launchApp();
  await press('Settings', 'tab');
  await press('Licences');

  await press(/^MIT/, 'link');

  expect(openUrl).toHaveBeenCalledWith('https://opensource.org/license/mit');
});
