import { fireEvent, screen } from '@testing-library/react-native';
import { shortNovel } from '../support/epubs';
import { launchApp } from '../support/launchApp';
import { advanceToFrame, playBook } from '../support/listening';

export const READY = { books: 1, voices: ['piper-ljspeech'] };

export async function play(options = {}) {
  const app = await launchApp({ ...READY, ...options });
  await playBook(app);
  return app;
}

export const readAlong = (options = {}) =>
  play({ ...options, settings: { playerView: 'readAlong', ...options.settings } });
export const bookOf = (html) => [shortNovel({ chapters: [{ title: 'One', html }] })];

export async function tap(app, word) {
  fireEvent.press(await screen.findByText(word));
  await advanceToFrame(app, 20);
}
