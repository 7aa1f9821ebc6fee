import { joinSpeech } from '../../speech/joinSpeech';
import type { Speech, Utterance } from '../../speech/speaker';
import { characterAt, type Spot, spotAtCharacter } from '../narration/timedChapter';

export interface Part {
  speech: Speech;
  from: Spot;
  /** Where the segment goes on. Null after its last part. */
  rest: Spot | null;
}

interface Listener {
  isWaiting(): boolean;
  affordableAudioMs(): number;
  neededAudioMs(): number;
  hear(part: Part): Promise<void>;
}

/**
 * Renders a segment from a spot in it. What the listener cannot wait for is split at natural breaks
 * and handed over a part at a time. Resolves to the whole segment, if all of it was rendered.
 */
export async function renderInParts(
  utterance: Utterance,
  spot: Spot,
  listener: Listener,
): Promise<Speech | null> {
  const { words } = utterance;
  const spotAtWord = (index: number): Spot =>
    spotAtCharacter(spot, words[index]?.offset ?? spot.segment.text.length);

  function partEnd(fromWord: number): number {
    const lengthTo = (word: number): number =>
      spotAtWord(word).offsetMs - spotAtWord(fromWord).offsetMs;
    let end = utterance.openingEnd(fromWord);
    while (end < words.length) {
      const further = utterance.openingEnd(end);
      const isLongEnough = lengthTo(end) >= listener.neededAudioMs();
      if (isLongEnough && lengthTo(further) > listener.affordableAudioMs()) break;
      end = further;
    }
    return end;
  }

  const character = characterAt(spot);
  const firstWord = Math.max(
    0,
    words.findLastIndex(({ offset }) => offset <= character),
  );
  if (firstWord === 0 && partEnd(0) === words.length) return utterance.render(0, words.length);

  const parts: Speech[] = [];
  let from: Spot | null = spotAtWord(firstWord);
  let fromWord = firstWord;
  while (from) {
    if (!listener.isWaiting()) return null;
    const toWord = partEnd(fromWord);
    const speech = await utterance.render(fromWord, toWord);
    const offsetMs: number = from.offsetMs + speech.durationMs;
    const rest: Spot | null = toWord < words.length ? { ...spotAtWord(toWord), offsetMs } : null;
    await listener.hear({ speech, from, rest });
    parts.push(speech);
    from = rest;
    fromWord = toWord;
  }
  return firstWord === 0 ? joinSpeech(parts) : null;
}
