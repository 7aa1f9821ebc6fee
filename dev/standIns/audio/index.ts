import type { AudioMetadata, AudioMode } from 'expo-audio';
import { createAudioOutput } from '../../../src/device/audio/audioOutput';
import { type AudioLibrary, STATUS_INTERVAL_MS } from '../../../src/device/audio/library';
import { createSampleOutput } from '../../../src/device/audio/sampleOutput';
import type { AudioOutput, RemoteCommand, SampleOutput } from '../../../src/types/audio';
import type { Condition, ReportError } from '../../../src/types/system';
import { createCondition } from '../../../src/utils/condition';
import { createTimerFreezer } from './frozenTimers';
import { SimulatedPlayer } from './SimulatedPlayer';
import { SimulatedPlaylist } from './SimulatedPlaylist';
import type { Hardware, Sound, System } from './SimulatedSource';
import { createSimulatedTime, type SimulatedTime } from './simulatedTime';
import { wavFileLengthMs } from './wavLength';

const BUNDLED = 'bundled:';
const BUNDLED_LENGTH_MS = 5_000;
/** So that rounding can never hold the clock still. */
const SHORTEST_STEP_MS = 0.001;

/** A phone's audio on a simulated clock: the app's real adapters over a stand-in for expo-audio. */
export interface SimulatedPhone extends Pick<SimulatedTime, 'clock' | 'wait' | 'waitingFor'> {
  foreground: Condition;
  /** The audio of a new app process. That of any earlier one dies without warning. */
  launchAudio(reportError: ReportError): { output: AudioOutput; sampleOutput: SampleOutput };
  /** Lets time pass, and the app react to each tick and each clip's end on the way. */
  advance(ms: number): Promise<void>;

  /** Also freezes JS timers. */
  lock(): void;
  unlock(): void;
  press(command: RemoteCommand): void;
  startCall(): void;
  endCall(): void;
  unplugHeadphones(): void;

  /** How many files can be heard at this moment, not counting silence. */
  soundCount(): number;
  onSound(listener: (sound: Sound) => void): void;
  lockScreen(): AudioMetadata | null;
  /** Files held by native players and playlists that have not been released. */
  heldFileCount(): number;
}

interface PhoneOptions {
  system?: System;
  /** Reads WAVs at `file:` addresses unless given. */
  lengthMsOf?: Hardware['lengthMsOf'];
}

export function createSimulatedPhone(options: PhoneOptions = {}): SimulatedPhone {
  const { system = 'android', lengthMsOf = wavFileLengthMs } = options;
  const time = createSimulatedTime();
  const { clock } = time;
  const timers = createTimerFreezer();
  const foreground = createCondition(true);
  const soundListeners: ((sound: Sound) => void)[] = [];
  let sources: (SimulatedPlayer | SimulatedPlaylist)[] = [];
  let mode: Partial<AudioMode> = {};
  let inCall = false;
  let nextTickMs = STATUS_INTERVAL_MS;

  const hardware: Hardware = {
    system,
    isInCall: () => inCall,
    lengthMsOf: (uri) => (uri.startsWith(BUNDLED) ? BUNDLED_LENGTH_MS : lengthMsOf(uri)),
    sound(sound) {
      for (const listener of soundListeners) listener({ ...sound, atMs: clock.monotonicMs() });
    },
  };

  const alive = (): typeof sources => sources.filter((source) => !source.released);
  const players = (): SimulatedPlayer[] => alive().filter((one) => one instanceof SimulatedPlayer);
  const interrupt = (): void => alive().forEach((source) => source.interrupt());

  function register<Source extends SimulatedPlayer | SimulatedPlaylist>(source: Source): Source {
    sources = [...alive(), source];
    return source;
  }

  const library: AudioLibrary = {
    async setAudioModeAsync(newMode) {
      mode = newMode;
    },
    createAudioPlayer: (source) => register(new SimulatedPlayer(hardware, source)),
    createAudioPlaylist: ({ sources = [] }) => register(new SimulatedPlaylist(hardware, sources)),
  };

  function step(mostMs: number): void {
    const playing = alive().filter((source) => source.playing);
    const untilTickMs = playing.length > 0 ? nextTickMs - clock.monotonicMs() : Infinity;
    const untilChangesMs = playing.map((source) => source.msUntilChange());
    const untilEventMs = Math.min(untilTickMs, time.msUntilNextWaiter(), ...untilChangesMs);
    const stepMs = Math.min(mostMs, Math.max(SHORTEST_STEP_MS, untilEventMs));

    for (const source of playing) source.moveOn(stepMs);
    time.moveOn(stepMs);
    if (clock.monotonicMs() < nextTickMs) return;
    nextTickMs = clock.monotonicMs() + STATUS_INTERVAL_MS;
    for (const source of playing.toReversed()) if (source.playing) source.report();
  }

  async function advance(ms: number): Promise<void> {
    const endMs = clock.monotonicMs() + ms;
    await time.settle();
    while (endMs - clock.monotonicMs() >= SHORTEST_STEP_MS) {
      step(endMs - clock.monotonicMs());
      await time.settle();
    }
  }

  return {
    clock,
    wait: time.wait,
    waitingFor: time.waitingFor,
    foreground,
    launchAudio(reportError) {
      sources = [];
      return {
        output: createAudioOutput(library, `${BUNDLED}silence`, reportError),
        sampleOutput: createSampleOutput(library, (voiceId) => `${BUNDLED}${voiceId}`),
      };
    },
    advance: (ms) => timers.watch(() => advance(ms)),

    lock() {
      timers.freeze();
      foreground.set(false);
      if (!mode.shouldPlayInBackground) alive().forEach((source) => source.pause());
    },
    unlock() {
      timers.thaw();
      foreground.set(true);
    },
    press(command) {
      // The newest player gets the buttons, whether or not it asked for them.
      const player = players().at(-1);
      if (player?.lockScreen) player.send('remoteCommand', { command });
    },
    startCall() {
      inCall = true;
      interrupt();
    },
    endCall() {
      inCall = false;
    },
    unplugHeadphones: interrupt,

    soundCount: () => alive().filter((source) => source.msUntilChange() < Infinity).length,
    onSound: (listener) => void soundListeners.push(listener),
    lockScreen: () => players().find((player) => player.lockScreen)?.lockScreen ?? null,
    heldFileCount: () =>
      alive().reduce((count, source) => count + ('uris' in source ? source.uris.length : 1), 0),
  };
}
