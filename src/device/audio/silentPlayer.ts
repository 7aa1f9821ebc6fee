import type { AudioMetadata, AudioSource, AudioStatus } from 'expo-audio';
import type { LockScreenCard, OutputEvent } from '../../types/audio';
import type { ReportError } from '../../types/system';
import { type AudioLibrary, type NativePlayer, STATUS_INTERVAL_MS } from './library';

/** A live stream shows no scrubber, which would be the silence's and not the chapter's. */
const CONTROLS = { isLiveStream: true, showSeekForward: true, showSeekBackward: true };

/**
 * Loops silence for as long as the listener wishes to play. A playlist cannot own the lock screen,
 * and stops ticking and holding the audio whenever it runs dry. This player does all three.
 */
interface SilentPlayer {
  play(): void;
  pause(): void;
  show(card: LockScreenCard | null): void;
}

interface Listener {
  emit(event: OutputEvent): void;
  /** iOS has restarted its media services, which leaves any playlist dead. */
  onMediaReset(): void;
  reportError: ReportError;
}

// iOS keeps the old value of any field that is left out.
function metadataFor(card: LockScreenCard): AudioMetadata {
  return {
    title: card.chapterTitle,
    artist: card.bookTitle,
    albumTitle: card.author,
    artworkUrl: card.coverUri ?? undefined,
  };
}

export function createSilentPlayer(
  library: AudioLibrary,
  silence: AudioSource,
  { emit, onMediaReset, reportError }: Listener,
): SilentPlayer {
  // Made at the first Play, so that merely opening the app takes nothing from another player.
  let native: NativePlayer | null = null;
  let phase: 'paused' | 'starting' | 'playing' = 'paused';
  let card: LockScreenCard | null = null;
  let ownsLockScreen = false;

  /** A player that has failed never plays again, so the next Play makes another. */
  function discard(error: string): void {
    reportError(new Error(`The silent player failed: ${error}`));
    emit({ kind: 'interrupted' });
    native?.remove();
    native?.release();
    native = null;
    ownsLockScreen = false;
  }

  function onStatus(status: AudioStatus): void {
    if (status.error) return discard(status.error);
    if (status.mediaServicesDidReset) onMediaReset();
    if (phase === 'paused') {
      if (status.playing) native?.pause();
    } else if (status.playing) {
      phase = 'playing';
      emit({ kind: 'tick' });
    } else if (phase === 'playing' && native?.paused) {
      // Something else has stopped it, and speech must not go on without ticks.
      emit({ kind: 'interrupted' });
    }
  }

  function open(): NativePlayer {
    const player = library.createAudioPlayer(silence, {
      updateInterval: STATUS_INTERVAL_MS,
      // Or iOS would hand the lock screen and the headset to another app at each pause.
      keepAudioSessionActive: true,
    });
    player.loop = true;
    player.addListener('playbackStatusUpdate', onStatus);
    player.addListener('remoteCommand', ({ command }) => emit({ kind: 'command', command }));
    player.addListener('interruption', () => emit({ kind: 'interrupted' }));
    return player;
  }

  return {
    play() {
      native ??= open();
      if (card && !ownsLockScreen) {
        native.setActiveForLockScreen(true, metadataFor(card), CONTROLS);
        ownsLockScreen = true;
      }
      phase = 'starting';
      try {
        native.play();
      } catch {
        // iOS throws when it will not give us the audio, as during a call.
        emit({ kind: 'interrupted' });
      }
    },
    pause() {
      phase = 'paused';
      native?.pause();
    },
    show(newCard) {
      card = newCard;
      if (!ownsLockScreen) return;
      if (card) native?.updateLockScreenMetadata(metadataFor(card));
      else native?.setActiveForLockScreen(false);
      ownsLockScreen = card !== null;
    },
  };
}
