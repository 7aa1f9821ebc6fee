import { act, fireEvent, screen } from '@testing-library/react-native';
import { SHORT_NOVEL } from './epubs';
import { press } from './launchApp';

/** From the Library to the Player, with the book's first moment heard. */
export async function playBook(app, title = SHORT_NOVEL.title) {
  await press(new RegExp(`^${title}`));
  await press('Play');
  await screen.findByLabelText('Read along');
  await app.advance(100);
}

/** A screen reader's swipes on a slider or a dial. Negative `steps` go down. */
export async function adjust(name, steps) {
  const control = await screen.findByRole('adjustable', { name });
  const nativeEvent = { actionName: steps > 0 ? 'increment' : 'decrement' };
  for (let step = 0; step < Math.abs(steps); step++) {
    await act(async () => fireEvent(control, 'accessibilityAction', { nativeEvent }));
  }
}

/** In the Player, one of the speed sheet's own choices, such as `2.0x` or `3.0x`. */
export async function chooseSpeed(label) {
  await press(/^Speed/);
  await press(label);
  await press('Done');
}

/** Lets that much audio pass, and then the screen draw a frame. */
export async function advanceToFrame(app, ms) {
  await act(async () => {
    await app.phone.advance(ms);
    await new Promise(requestAnimationFrame);
  });
}

/** Read-along's large word: what is before its focal letter, that letter, and the rest. */
export function focalParts() {
  const word = screen.queryByTestId('focal-word', { includeHiddenElements: true });
  return word && word.findAllByType('Text').map((part) => part.props.children);
}
