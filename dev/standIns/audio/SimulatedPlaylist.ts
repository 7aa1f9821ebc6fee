import type { AudioPlaylistEvents, AudioPlaylistStatus, AudioSource } from 'expo-audio';
import type { NativePlaylist } from '../../../src/device/audio/library';
import { type Hardware, SimulatedSource, uriOf } from './SimulatedSource';

const HIGHEST_RATE = 3;

/** expo-audio's playlist as its native source behaves, once patched. */
export class SimulatedPlaylist
  extends SimulatedSource<AudioPlaylistEvents>
  implements NativePlaylist
{
  currentIndex = 0;
  playbackRate = 1;
  volume = 1;
  readonly uris: string[];
  private positionMs = 0;
  /** Null when the current file would not open. */
  private lengthMs: number | null = null;
  /** Adding to a playlist that has run dry does not start it again. */
  private dry = false;

  constructor(hardware: Hardware, sources: AudioSource[]) {
    super(hardware);
    this.uris = sources.map(uriOf);
    this.open(0);
  }

  get sounding(): boolean {
    return this.playing && !this.dry && this.lengthMs !== null;
  }

  async seekTo(seconds: number): Promise<void> {
    this.checkAlive();
    await Promise.resolve();
    this.positionMs = Math.min(seconds * 1000, this.lengthMs ?? 0);
    this.report();
  }

  add(source: AudioSource): void {
    this.checkAlive();
    this.uris.push(uriOf(source));
    this.report();
  }

  remove(index: number): void {
    this.checkAlive();
    this.uris.splice(index, 1);
    if (index > this.currentIndex) return this.report();
    // As on iOS, which rebuilds its queue and so starts the clip again.
    this.open(
      Math.min(this.currentIndex - Number(index < this.currentIndex), this.uris.length - 1),
    );
  }

  /** It only leaves the library's register, and plays on. */
  destroy(): void {
    this.checkAlive();
  }

  msUntilChange(): number {
    return this.sounding ? (this.lengthMs! - this.positionMs) / this.speed : Infinity;
  }

  moveOn(clockMs: number): void {
    if (!this.sounding) return;
    const { speed, volume, positionMs: fromMs } = this;
    const ends = clockMs >= this.msUntilChange();
    this.positionMs = ends ? this.lengthMs! : fromMs + clockMs * speed;
    const uri = this.uris[this.currentIndex];
    this.hardware.sound({ uri, fromMs, toMs: this.positionMs, speed, volume });

    if (!ends) return;
    if (this.currentIndex + 1 < this.uris.length) return this.open(this.currentIndex + 1);
    this.dry = true;
    this.playing = false;
    this.report({ didJustFinish: true });
  }

  report(extra: Partial<AudioPlaylistStatus> = {}): void {
    this.send('playlistStatusUpdate', {
      currentIndex: this.currentIndex,
      trackCount: this.uris.length,
      currentTime: this.positionMs / 1000,
      duration: (this.lengthMs ?? 0) / 1000,
      playing: this.sounding,
      isLoaded: this.lengthMs !== null,
      didJustFinish: false,
      ...extra,
    });
  }

  private get speed(): number {
    return Math.min(this.playbackRate, HIGHEST_RATE);
  }

  private open(index: number): void {
    this.currentIndex = index;
    this.positionMs = 0;
    this.lengthMs = this.hardware.lengthMsOf(this.uris[index]);
    const tellsOfFailure = this.lengthMs === null && this.hardware.system === 'android';
    this.report(tellsOfFailure ? { error: { message: 'Source error', code: 2005 } } : {});
  }
}
