import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { withTiming } from 'react-native-reanimated';
import { press } from '../support/launchApp';
import { advanceToFrame, focalParts } from '../support/listening';
import { bookOf, readAlong, tap } from './playerSetUp';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return { ...reanimated, __esModule: true, withTiming: jest.fn(reanimated.withTiming) };
});

const TEN_SECONDS_OF_READ_ALONG_LEFT = { readAlongMs: 1_190_000 };
const LIMIT_NOTICE = /today's 20 minutes of read-along/;

const largeWord = () => focalParts().join('');

test('a tap on a word seeks to it', async () => {
  const app = await readAlong();

  await tap(app, 'kettle');

  expect(await screen.findByTestId('spoken-word')).toHaveTextContent('kettle');
});

test.each([-500, 500])(
  'a word tapped while paused is the one shown, with the dial at %i ms',
  async (syncOffsetMs) => {
    const app = await readAlong({ settings: { syncOffsetMs } });
    await press('Pause');

    await tap(app, 'kettle');

    expect(largeWord()).toBe('kettle');
  },
);

describe('with double tap on', () => {
  test('a single tap leaves the voice where it is', async () => {
    const app = await readAlong({ settings: { doubleTapJump: true } });

    await tap(app, 'kettle');

    expect(largeWord()).toBe('The');
  });

  test('a double tap seeks', async () => {
    const app = await readAlong({ settings: { doubleTapJump: true } });

    await tap(app, 'kettle');
    await tap(app, 'kettle');

    await waitFor(() => expect(largeWord()).toBe('kettle'));
  });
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

  await waitFor(() => expect(largeWord()).toBe(firstWord));
});

describe('a skipped note', () => {
  const html = `<p>The tide turned at noon, and the boats came home.</p>
      <aside epub:type="footnote"><p>Almanacs disagree.</p></aside><p>Nobody was there to meet them.</p>`;

  test('is labelled on the page', async () => {
    await readAlong({ books: bookOf(html) });

    expect(await screen.findByText('Skipped · tap to hear')).toBeVisible();
  });

  test('is read when tapped, even in a paused book', async () => {
    const app = await readAlong({ books: bookOf(html) });
    await press('Pause');

    await tap(app, 'Almanacs');

    expect(app.phone.soundCount()).toBe(1);
    await waitFor(() => expect(largeWord()).toBe('Almanacs'));
  });
});

test.each([
  { change: 'fades in', reducesMotion: false, fades: 1 },
  { change: 'cuts in under reduced motion', reducesMotion: true, fades: 0 },
])('a new word $change', async ({ reducesMotion, fades }) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reducesMotion);
  const app = await readAlong();
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  withTiming.mockClear();

  await tap(app, 'kettle');

  expect(withTiming).toHaveBeenCalledTimes(fades);
});

describe('after a scroll by hand', () => {
  beforeEach(async () => {
    await readAlong();
    fireEvent(await screen.findByTestId('page'), 'scrollBeginDrag');
  });

  test('the page offers the way back to the voice', async () => {
    expect(await screen.findByLabelText('Back to the voice')).toBeVisible();
  });

  test('the offer goes once it is taken', async () => {
    await press('Back to the voice');

    expect(screen.queryByLabelText('Back to the voice')).toBeNull();
  });
});

describe('a drag across three notches of the dial', () => {
  beforeEach(async () => {
    await readAlong();
    selectionAsync.mockClear();
    const drag = [0, 0, 2, 7, 8, 14, 21].map((translationX) => ({ translationX }));
    await act(async () => fireGestureHandler(getByGestureTestId('sync-dial'), drag));
  });

  test('turns it by 75 ms', async () => {
    expect(await screen.findByText('Sync +75 ms, words earlier')).toBeVisible();
  });

  test('is felt three times', () => {
    expect(selectionAsync).toHaveBeenCalledTimes(3);
  });
});

describe('as the daily limit passes', () => {
  let app;

  beforeEach(async () => {
    app = await readAlong({ usage: TEN_SECONDS_OF_READ_ALONG_LEFT });
    await app.advance(11_000);
    await screen.findByText(LIMIT_NOTICE);
  });

  test('read-along gives way to the plain text', async () => {
    expect(focalParts()).toBeNull();
    expect(screen.queryByTestId('spoken-word')).toBeNull();
    expect(await screen.findByText('kettle')).toBeVisible();
  });

  test('the audio goes on', () => {
    expect(app.phone.soundCount()).toBe(1);
  });
});

test('time under another screen does not count toward the limit', async () => {
  const app = await readAlong({ usage: TEN_SECONDS_OF_READ_ALONG_LEFT });

  await press(/^Voice/);
  await app.advance(11_000);
  await press('Back');

  await waitFor(() => expect(focalParts()).not.toBeNull());
});

test('the word stands still while the app is in the background', async () => {
  const app = await readAlong();

  act(() => app.phone.foreground.set(false));
  await advanceToFrame(app, 2000);

  await waitFor(() => expect(largeWord()).toBe('The'));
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
