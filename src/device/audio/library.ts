import type {
  AudioEvents,
  AudioMode,
  AudioPlayer,
  AudioPlayerOptions,
  AudioPlaylist,
  AudioPlaylistEvents,
  AudioPlaylistOptions,
  AudioSource,
} from 'expo-audio';

export interface Listenable<Events> {
  addListener<Name extends keyof Events>(name: Name, listener: Events[Name]): { remove(): void };
}

export type NativePlayer = Listenable<AudioEvents> &
  Pick<
    AudioPlayer,
    | 'play'
    | 'pause'
    | 'paused'
    | 'loop'
    | 'setActiveForLockScreen'
    | 'updateLockScreenMetadata'
    | 'remove'
    | 'release'
  >;

export type NativePlaylist = Listenable<AudioPlaylistEvents> &
  Pick<
    AudioPlaylist,
    | 'play'
    | 'pause'
    | 'seekTo'
    | 'add'
    | 'remove'
    | 'currentIndex'
    | 'playbackRate'
    | 'volume'
    | 'destroy'
    | 'release'
  >;

/** The part of expo-audio that the app uses, as `patches/` leaves it. */
export interface AudioLibrary {
  setAudioModeAsync(mode: Partial<AudioMode>): Promise<void>;
  createAudioPlayer(source: AudioSource, options?: AudioPlayerOptions): NativePlayer;
  createAudioPlaylist(options: AudioPlaylistOptions): NativePlaylist;
}

export const STATUS_INTERVAL_MS = 250;
