import type { AudioPlaylistStatus } from 'expo-audio';
import type { OutputClip, OutputEvent } from '../../types/audio';
import { type AudioLibrary, STATUS_INTERVAL_MS } from './library';

/** iOS restarts the sentence when a played clip is removed, so a full playlist is replaced instead. */
const MOST_CLIPS = 500;
/** iOS never reports a clip that fails. Its position just stands still. */
const STUCK_AFTER_TICKS = 16;

/** One native playlist, which passes from clip to clip without JS. It lasts until it runs dry. */
export interface SpeechPlaylist {
  has(clipId: string): boolean;
  /** Makes the clips after the one now sounding match those after it in `wanted`. */
  follow(wanted: OutputClip[]): void;
  setPlaying(playing: boolean): void;
  setSpeed(speed: number): void;
  setVolume(volume: number): void;
  /** Call it on each tick while it should be playing. */
  checkProgress(): void;
  fail(): void;
  close(): void;
}

export function openSpeechPlaylist(
  library: AudioLibrary,
  first: OutputClip,
  emit: (event: OutputEvent) => void,
): SpeechPlaylist {
  const native = library.createAudioPlaylist({
    sources: [{ uri: first.uri }],
    updateInterval: STATUS_INTERVAL_MS,
  });
  const clips = [first];
  let phase: 'seeking' | 'ready' | 'closed' = first.startMs > 0 ? 'seeking' : 'ready';
  let shouldPlay = false;
  let reported = { index: 0, seconds: 0 };
  let openedCount = 0;
  let ticksStill = 0;

  const fail = (index = reported.index): void =>
    emit({ kind: 'clipFailed', clipId: clips[index].id });

  function play(): void {
    try {
      native.play();
    } catch {
      // iOS throws when it will not give us the audio, as during a call.
      emit({ kind: 'interrupted' });
    }
  }

  function onStatus(status: AudioPlaylistStatus): void {
    // A status can be older than the latest removal, and on iOS its time can be NaN.
    const index = Math.min(status.currentIndex, clips.length - 1);
    const seconds = status.currentTime || 0;
    if (status.error) return fail(index);
    // A clip that was passed without ever opening would otherwise be a silently skipped sentence.
    if (index > openedCount) return fail(openedCount);
    if (status.didJustFinish) return emit({ kind: 'ranDry', clipId: clips[index].id });
    if (status.isLoaded || status.duration > 0 || seconds > 0) openedCount = index + 1;
    if (phase === 'seeking') return;

    if (index !== reported.index || seconds !== reported.seconds) ticksStill = 0;
    // iOS reports a time of zero as its last clip ends.
    if (index === reported.index && seconds < reported.seconds) return;
    reported = { index, seconds };
    const positionMs = seconds * 1000;
    emit({ kind: 'position', clipId: clips[index].id, positionMs, sounding: status.playing });
  }

  async function seekToStart(): Promise<void> {
    await native.seekTo(first.startMs / 1000);
    if (phase === 'closed') return;
    phase = 'ready';
    if (shouldPlay) play();
  }

  function dropUnwanted(wanted: OutputClip[]): void {
    const isWanted = (clip: OutputClip): boolean => wanted.some(({ id }) => id === clip.id);
    // `currentIndex` blocks on Android's main thread, so it is read last, and so rarely.
    while (!isWanted(clips[clips.length - 1]) && clips.length - 1 > native.currentIndex) {
      clips.pop();
      native.remove(clips.length);
    }
  }

  const subscription = native.addListener('playlistStatusUpdate', onStatus);
  if (phase === 'seeking') seekToStart().catch(() => phase !== 'closed' && fail());

  return {
    has: (clipId) => clips.findLastIndex(({ id }) => id === clipId) >= 0,
    follow(wanted) {
      dropUnwanted(wanted);
      const lastIndex = wanted.findIndex(({ id }) => id === clips[clips.length - 1].id);
      if (lastIndex < 0) return;
      for (const clip of wanted.slice(lastIndex + 1)) {
        if (clips.length === MOST_CLIPS) return;
        clips.push(clip);
        native.add({ uri: clip.uri });
      }
    },
    setPlaying(playing) {
      shouldPlay = playing;
      if (!playing) native.pause();
      else if (phase === 'ready') play();
    },
    setSpeed(speed) {
      native.playbackRate = speed;
    },
    setVolume(volume) {
      native.volume = volume;
    },
    checkProgress() {
      if (++ticksStill >= STUCK_AFTER_TICKS) fail();
    },
    fail,
    close() {
      phase = 'closed';
      subscription.remove();
      native.pause();
      // `destroy` only makes the library forget it; `release` frees the native player.
      native.destroy();
      native.release();
    },
  };
}
