import type { AudioEvents, AudioMetadata, AudioSource, AudioStatus } from 'expo-audio';
import type { NativePlayer } from '../../../src/device/audio/library';
import { type Hardware, SimulatedSource, uriOf } from './SimulatedSource';

/** expo-audio's single player as its native source behaves, once patched. */
export class SimulatedPlayer extends SimulatedSource<AudioEvents> implements NativePlayer {
  loop = false;
  lockScreen: AudioMetadata | null = null;
  readonly uri: string;
  private readonly lengthMs: number;
  private positionMs = 0;

  constructor(hardware: Hardware, source: AudioSource) {
    super(hardware);
    this.uri = uriOf(source);
    const lengthMs = hardware.lengthMsOf(this.uri);
    this.lengthMs = lengthMs ?? Infinity;
    if (lengthMs === null) this.report({ error: 'Source error' });
  }

  get paused(): boolean {
    this.checkAlive();
    return !this.playing;
  }

  setActiveForLockScreen(active: boolean, metadata: AudioMetadata = {}): void {
    this.lockScreen = active ? metadata : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    this.lockScreen &&= metadata;
  }

  /** It only leaves the library's register, and keeps its hold on the headset's buttons. */
  remove(): void {
    this.checkAlive();
  }

  override interrupt(): void {
    this.send('interruption');
    super.interrupt();
  }

  msUntilChange(): number {
    return this.playing && !this.loop ? this.lengthMs - this.positionMs : Infinity;
  }

  moveOn(clockMs: number): void {
    if (!this.playing || this.loop) return;
    const fromMs = this.positionMs;
    const ends = clockMs >= this.msUntilChange();
    this.positionMs += clockMs;
    this.hardware.sound({ uri: this.uri, fromMs, toMs: this.positionMs, speed: 1, volume: 1 });

    if (!ends) return;
    this.playing = false;
    this.report({ didJustFinish: true });
  }

  report(extra: Partial<AudioStatus> = {}): void {
    this.send('playbackStatusUpdate', { playing: this.playing, didJustFinish: false, ...extra });
  }
}
