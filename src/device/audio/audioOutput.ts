import type { AudioSource } from 'expo-audio';
import type { AudioOutput, OutputClip, OutputEvent } from '../../types/audio';
import type { ReportError } from '../../types/system';
import type { AudioLibrary } from './library';
import { createSilentPlayer } from './silentPlayer';
import { openSpeechPlaylist, type SpeechPlaylist } from './speechPlaylist';

export function createAudioOutput(
  library: AudioLibrary,
  silence: AudioSource,
  reportError: ReportError,
): AudioOutput {
  const listeners = new Set<(event: OutputEvent) => void>();
  let playlist: SpeechPlaylist | null = null;
  let playing = false;
  let speed = 1;
  let volume = 1;

  function closePlaylist(): void {
    playlist?.close();
    playlist = null;
  }

  function emit(event: OutputEvent): void {
    if (event.kind === 'tick') playlist?.checkProgress();
    if (event.kind === 'ranDry' || event.kind === 'clipFailed') closePlaylist();
    for (const listener of listeners) listener(event);
  }

  function startPlaylist(clips: OutputClip[]): void {
    playlist = openSpeechPlaylist(library, clips[0], emit);
    playlist.setSpeed(speed);
    playlist.setVolume(volume);
    playlist.follow(clips);
    if (playing) playlist.setPlaying(true);
  }

  const silentPlayer = createSilentPlayer(library, silence, {
    emit,
    reportError,
    onMediaReset: () => playlist?.fail(),
  });

  // Set once and in full, since each call resets the fields that it leaves out.
  library
    .setAudioModeAsync({
      interruptionMode: 'doNotMix',
      playsInSilentMode: true,
      shouldPlayInBackground: true,
    })
    .catch(reportError);

  return {
    setQueue(clips) {
      if (clips.length > 0 && playlist?.has(clips[0].id)) return playlist.follow(clips);
      closePlaylist();
      if (clips.length > 0) startPlaylist(clips);
    },
    play() {
      playing = true;
      silentPlayer.play();
      // If the system refused, the player has already heard of it and paused us.
      playlist?.setPlaying(playing);
    },
    pause() {
      playing = false;
      playlist?.setPlaying(false);
      silentPlayer.pause();
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      playlist?.setSpeed(speed);
    },
    setVolume(newVolume) {
      volume = newVolume;
      playlist?.setVolume(volume);
    },
    showOnLockScreen: silentPlayer.show,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
