import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { withTiming } from 'react-native-reanimated';
import { shortNovel } from '../support/epubs';
import { launchApp, press } from '../support/launchApp';
import { adjust, advanceToFrame, focalParts, playBook } from '../support/listening';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { ...reanimated, __esModule: true, withTiming: jest.fn(reanimated.withTiming) };
});

const READY = { books: 1, voices: ['piper-ljspeech'] };
const TEN_SECONDS_OF_READ_ALONG_LEFT = { readAlongMs: 1_190_000 };
const LIMIT_NOTICE = /today's 20 minutes of read-along/;

async function play(options = {}) {
  const app = await launchApp({ ...READY, ...options });
  await playBook(app);
  return app;
}

const readAlong = (options = {}) =>
  play({ ...options, settings: { playerView: 'readAlong', ...options.settings } });
const bookOf = (html) => [shortNovel({ chapters: [{ title: 'One', html }] })];

async function tap(app, word) {
  fireEvent.press(await screen.findByText(word));
  await advanceToFrame(app, 20);
}

describe('the player', () => {
  async function playFrenchInEnglishVoice() {
    const html = `<p>${'Le phare se dressait au bout de la route, et personne ne venait jamais le voir. '.repeat(8)}</p>`;
    const app = await launchApp({ ...READY, books: bookOf(html) });
    await press(/^The Lantern Keeper/);

    await press('Play');
    await app.advance(500);
    return app;
  }

  test('asks before a voice reads a book in another language', async () => {
    const app = await playFrenchInEnglishVoice();

    expect(await screen.findByText('This book is in French')).toBeVisible();
    expect(app.phone.sounds).toEqual([]);
  });

  test('lets a voice read another language when the listener insists', async () => {
    const app = await playFrenchInEnglishVoice();

    await press('Use Linda anyway');
    await app.advance(500);

    expect(app.phone.sounds).not.toEqual([]);
  });

  test('announces a problem once', async () => {
    const app = await launchApp({ books: 1 });
    await press(/^The Lantern Keeper/);
    AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    await press('Play');
    await app.advance(2000);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
      ['Paused. This book needs a voice', { queue: true }],
    ]);
  });

  test('offers the way back after a stray jump', async () => {
    const app = await play();
    await app.advance(6000);
    await press('Next chapter');
    await screen.findByRole('heading', { name: 'The Storm' });

    await press('Go back to where you were');

    expect(await screen.findByRole('heading', { name: 'The Harbor' })).toBeVisible();
  });

  test('offers a finished book again from its start', async () => {
    const app = await play({ settings: { speed: 3 } });
    await app.advance(30_000);

    await press('Listen again');

    expect(await screen.findByRole('heading', { name: 'The Harbor' })).toBeVisible();
  });

  test('resumes from the mini player after a restart', async () => {
    const app = await play();
    await press('Pause');
    await app.restart();

    await press('Play The Lantern Keeper');
    await app.advance(500);

    expect(app.phone.soundCount()).toBe(1);
  });
});

describe('read-along', () => {
  test('a tap on a word seeks to it', async () => {
    const app = await readAlong();

    await tap(app, 'kettle');

    await waitFor(() => expect(focalParts()).toEqual(['ke', 't', 'tle']));
    expect(await screen.findByTestId('spoken-word')).toHaveTextContent('kettle');
  });

  test('with double tap on, only the second tap seeks', async () => {
    const app = await readAlong({ settings: { doubleTapJump: true } });

    await tap(app, 'kettle');
    await waitFor(() => expect(focalParts().join('')).toBe('The'));

    await tap(app, 'kettle');
    await waitFor(() => expect(focalParts().join('')).toBe('kettle'));
  });

  test.each([
    ['Previous sentence', 'The'],
    ['Repeat this sentence', 'Gulls'],
    ['Next sentence', 'Nobody'],
  ])('%s goes to the start of that sentence', async (button, firstWord) => {
    const html = '<p>The tide turned at noon. Gulls followed the boats home. Nobody met them.</p>';
    const app = await readAlong({ books: bookOf(html) });
    await tap(app, 'boats');

    await press(button);
    await advanceToFrame(app, 20);

    await waitFor(() => expect(focalParts().join('')).toBe(firstWord));
  });

  test('a skipped note is on the page, and a tap reads it', async () => {
    const html = `<p>The tide turned at noon, and the boats came home.</p>
      <aside epub:type="footnote"><p>Almanacs disagree.</p></aside><p>Nobody was there to meet them.</p>`;
    const app = await readAlong({ books: bookOf(html) });
    await press('Pause');
    expect(await screen.findByText('Skipped · tap to hear')).toBeVisible();

    await tap(app, 'Almanacs');

    expect(app.phone.soundCount()).toBe(1);
    await waitFor(() => expect(focalParts().join('')).toBe('Almanacs'));
  });

  test.each([
    ['fades in', false],
    ['cuts in under reduced motion', true],
  ])('a new word %s', async (_change, reducesMotion) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reducesMotion);
    const app = await readAlong();
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
    withTiming.mockClear();

    await tap(app, 'kettle');

    expect(withTiming).toHaveBeenCalledTimes(reducesMotion ? 0 : 1);
  });

  test('scrolling by hand offers the way back to the voice', async () => {
    await readAlong();
    expect(screen.queryByText('Back to the voice')).toBeNull();

    fireEvent(await screen.findByTestId('page'), 'scrollBeginDrag');
    await press('Back to the voice');

    expect(screen.queryByText('Back to the voice')).toBeNull();
  });

  test('a drag turns the dial, with a haptic at each step', async () => {
    await readAlong();
    const drag = [0, 0, 2, 7, 8, 14, 21].map((translationX) => ({ translationX }));

    await act(async () => fireGestureHandler(getByGestureTestId('sync-dial'), drag));

    expect(await screen.findByText('Sync +75 ms, words earlier')).toBeVisible();
    expect(selectionAsync).toHaveBeenCalledTimes(3);
  });

  test('at the daily limit it gives way to the plain text, and audio goes on', async () => {
    const app = await readAlong({ usage: TEN_SECONDS_OF_READ_ALONG_LEFT });

    await app.advance(11_000);

    expect(await screen.findByText(LIMIT_NOTICE)).toBeVisible();
    await waitFor(() => expect(focalParts()).toBeNull());
    expect(screen.queryByTestId('spoken-word')).toBeNull();
    expect(await screen.findByText('kettle')).toBeVisible();
    expect(app.phone.soundCount()).toBe(1);
  });

  test('time under another screen does not count toward the limit', async () => {
    const app = await readAlong({ usage: TEN_SECONDS_OF_READ_ALONG_LEFT });

    await press(/^Voice/);
    await app.advance(11_000);
    await press('Back');

    await waitFor(() => expect(focalParts()).not.toBeNull());
  });

  test('it draws nothing while the app is in the background', async () => {
    const app = await readAlong();

    act(() => app.phone.foreground.set(false));
    await advanceToFrame(app, 2000);

    await waitFor(() => expect(focalParts().join('')).toBe('The'));
  });

  test('holding a Chinese character asks which word to respell', async () => {
    await readAlong({
      books: bookOf(
        '<p>The old general was known to everyone in the city as 董卓 in those days.</p>',
      ),
    });

    fireEvent(await screen.findByText('董'), 'longPress');

    expect(await screen.findByLabelText('Printed word')).toBeVisible();
  });

  test('a respelling that was typed is not dropped without asking', async () => {
    await readAlong();
    fireEvent(await screen.findByText('kettle'), 'longPress');
    fireEvent.changeText(await screen.findByLabelText('Say it as'), 'kettul');

    fireEvent(await screen.findByText('Respell “kettle”'), 'accessibilityEscape');
    await press('Keep editing');

    expect(await screen.findByLabelText('Say it as')).toHaveDisplayValue('kettul');
  });
});

test('Settings lists a respelling until it is removed', async () => {
  await launchApp();
  await press('Settings', 'tab');
  await press(/^Pronunciations/);
  await press('Respell a word');
  fireEvent.changeText(await screen.findByLabelText('Printed word'), 'Niamh');
  fireEvent.changeText(await screen.findByLabelText('Say it as'), 'neev');
  await press('Save');

  await press(/Said as “neev”/);
  await press('Remove this respelling');

  expect(await screen.findByText('Have names said your way')).toBeVisible();
});

describe('with a screen reader', () => {
  const valueOf = (name) => screen.getByRole('adjustable', { name }).props['aria-valuetext'];

  test('a swipe on the position moves 15 s and gives both times', async () => {
    const app = await readAlong({
      books: bookOf('<p>The boats came home at noon.</p>'.repeat(600)),
    });

    await adjust('Position in chapter', 1);
    await app.advance(300);
    await waitFor(() =>
      expect(valueOf('Position in chapter')).toMatch(/^0:15, with \d+:\d\d left$/),
    );
  });

  test('a swipe on the dial takes one step and gives the offset', async () => {
    await readAlong();

    await adjust('Sync', -1);

    await waitFor(() => expect(valueOf('Sync')).toBe('−25 ms, words later'));
  });

  test('a swipe on the speed takes one step and gives it', async () => {
    await play();
    await press(/^Speed/);

    await adjust('Speed', 1);

    await waitFor(() => expect(valueOf('Speed')).toBe('1.1x'));
  });

  test('a sheet holds focus', async () => {
    await play();
    await press(/^Sleep timer/);

    const [sheet] = screen.UNSAFE_getAllByProps({ accessibilityViewIsModal: true });
    expect(within(sheet).getByText('End of chapter')).toBeVisible();
  });

  test('a sheet closes with the escape gesture', async () => {
    await play();
    await press(/^Sleep timer/);

    fireEvent(await screen.findByText('End of chapter'), 'accessibilityEscape');

    expect(screen.queryByText('End of chapter')).toBeNull();
  });

  test.each([
    ['TalkBack', 'accessibilityAction'],
    ['VoiceOver', 'accessibilityTap'],
  ])("%s's double tap plays a paragraph from its start", async (_reader, event) => {
    const app = await readAlong();

    fireEvent(await screen.findByText('letter.'), event, {
      nativeEvent: { actionName: 'activate' },
    });
    await advanceToFrame(app, 20);

    await waitFor(() => expect(focalParts().join('')).toBe('On'));
  });

  test('the changing word stays silent', async () => {
    await readAlong();

    await waitFor(() => expect(focalParts()).not.toBeNull());
    expect(screen.queryByTestId('focal-word')).toBeNull();
  });
});
