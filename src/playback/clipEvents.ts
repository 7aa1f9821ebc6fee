import { requeueChunk } from '../db/chunks';
import type { PlayerStore } from '../stores/player';
import type { Deck } from './deck';
import type { PlayerParts } from './player';
import { inBackground, problemFrom } from './problems';
import type { Cue } from './reading/lineup';
import type { Reading } from './reading/reading';
import type { Transport } from './transport';

type Parts = Pick<PlayerParts, 'db' | 'output' | 'reportError'> & {
  store: PlayerStore;
  deck: Deck;
  transport: Transport;
};

/** Acts on what the output says of the clips in its queue. */
export function followClips({ db, output, reportError, store, deck, transport }: Parts): void {
  let failure = { segmentId: '', count: 0 };

  function ranDry(reading: Reading, cue: Cue): void {
    reading.finishCue(cue.id);
    // The listener may have renewed, or fetched the voice, since rendering ahead met these.
    const problem = reading.feeder.problem();
    if (problem === 'readOnly' || problem === 'voiceUnavailable') reading.feeder.forgetProblem();
    if (reading.isOutOfAudio() && reading.feeder.frontier() === null) return transport.finish();

    const stop = deck.plannedStop(cue, reading.spot());
    // The listener stays on the sentence just heard, which is the one to repeat.
    const cueEnd = { ...cue.passage, offsetMs: cue.segmentOffsetMs + cue.durationMs };
    if (stop === 'sentenceEnd') reading.holdAt(cueEnd);
    if (stop && transport.isPlaying()) transport.pause();
    if (stop === 'chapterEnd') store.setState({ sleep: { kind: 'off' } });
  }

  /** A new reading finds out if the file was purged. If that was not it, the clip is made again. */
  function recover(reading: Reading, cue: Cue): void {
    if (!transport.isPlaying()) return reading.holdAt(reading.spot());
    const { narration } = reading;
    const segmentId = cue.passage.segment.id;
    failure = { segmentId, count: failure.segmentId === segmentId ? failure.count + 1 : 1 };
    if (reading.spot().segment.id !== segmentId) reading.follow(cue.id, 0, false);

    if (failure.count === 2 && narration.voiceId) {
      inBackground(requeueChunk(db, segmentId, narration.voiceId), reportError);
    }
    if (failure.count > 2) {
      failure.count = 0;
      transport.pause(
        problemFrom(new Error('A clip that was just made will not play'), reportError),
      );
    }
    deck.load(narration, reading.spot(), 'whenPlayed');
  }

  output.subscribe((event) => {
    if (!('clipId' in event)) return;
    const reading = deck.reading();
    const cue = reading?.findCue(event.clipId);
    if (!reading || !cue) return;

    if (event.kind === 'ranDry') ranDry(reading, cue);
    else if (event.kind === 'clipFailed') recover(reading, cue);
    else reading.follow(cue.id, event.positionMs, event.sounding && transport.isPlaying());
    deck.refresh();
  });
}
