import { EventEmitter } from 'node:events';
import type { AudioSource } from 'expo-audio';
import type { Listenable } from '../../../src/device/audio/library';

export type System = 'android' | 'ios';

/** A stretch of one file that came out of the speaker. `atMs` is on the monotonic clock. */
export interface Sound {
  uri: string;
  fromMs: number;
  toMs: number;
  atMs: number;
  speed: number;
  volume: number;
}

export interface Hardware {
  system: System;
  isInCall(): boolean;
  /** Null for a file that is missing or will not decode. */
  lengthMsOf(uri: string): number | null;
  sound(sound: Omit<Sound, 'atMs'>): void;
}

export function uriOf(source: AudioSource): string {
  return typeof source === 'object' ? (source?.uri ?? '') : String(source);
}

/** What expo-audio's player and playlist have in common. */
export abstract class SimulatedSource<Events> implements Listenable<Events> {
  playing = false;
  released = false;
  protected readonly hardware: Hardware;
  private readonly events = new EventEmitter();

  constructor(hardware: Hardware) {
    this.hardware = hardware;
  }

  /** Clock time until it has something to report, other than a tick. */
  abstract msUntilChange(): number;
  abstract moveOn(clockMs: number): void;
  abstract report(): void;

  addListener<Name extends keyof Events>(name: Name, listener: Events[Name]): { remove(): void } {
    this.events.on(String(name), listener as () => void);
    return { remove: () => this.events.off(String(name), listener as () => void) };
  }

  /** Events reach JS a moment later, so one can describe a state that has since passed. */
  send(name: keyof Events, payload?: object): void {
    void Promise.resolve().then(() => this.events.emit(String(name), payload));
  }

  play(): void {
    this.checkAlive();
    if (this.hardware.isInCall()) {
      if (this.hardware.system === 'ios') throw new Error('Session activation failed');
      return this.interrupt();
    }
    this.setPlaying(true);
  }

  pause(): void {
    this.checkAlive();
    this.setPlaying(false);
  }

  interrupt(): void {
    this.setPlaying(false);
  }

  release(): void {
    this.playing = false;
    this.released = true;
  }

  protected checkAlive(): void {
    if (this.released) throw new Error('The native object has been released');
  }

  private setPlaying(playing: boolean): void {
    if (playing === this.playing) return;
    this.playing = playing;
    this.report();
  }
}
