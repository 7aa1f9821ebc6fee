import type { AudioOutput, RemoteCommand } from '../types/audio';
import type { Player } from './player';
import type { Transport } from './transport';

/** Buttons outside the app go through the same commands, and so the same gates, as those in it. */
export function obeyRemoteControl(output: AudioOutput, player: Player, transport: Transport): void {
  const commands: Record<RemoteCommand, () => unknown> = {
    play: player.play,
    pause: transport.hush,
    toggle: () => (transport.isPlaying() ? player.pause() : player.play()),
    forward: player.skipForward,
    backward: player.skipBack,
  };

  output.subscribe((event) => {
    if (event.kind === 'command') commands[event.command]();
    if (event.kind === 'interrupted') transport.hush();
  });
}
