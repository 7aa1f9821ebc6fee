import type { AudioOutput, RemoteCommand } from '../types/audio';
import type { Player } from './player';

/** Buttons outside the app go through the same commands, and so the same gates, as those in it. */
export function obeyRemoteControl(output: AudioOutput, player: Player): void {
  const isPlaying = (): boolean => player.store.getState().status.kind === 'playing';

  // Pausing twice would dismiss a problem that the listener has not seen yet.
  function pauseIfPlaying(): void {
    if (isPlaying()) player.pause();
  }

  const commands: Record<RemoteCommand, () => unknown> = {
    play: player.play,
    pause: pauseIfPlaying,
    toggle: () => (isPlaying() ? player.pause() : player.play()),
    forward: player.skipForward,
    backward: player.skipBack,
  };

  output.subscribe((event) => {
    if (event.kind === 'command') commands[event.command]();
    if (event.kind === 'interrupted') pauseIfPlaying();
  });
}
