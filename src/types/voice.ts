export type EngineId = 'piper' | 'kokoro' | 'kitten';

export type VoiceTier = 'free' | 'reward' | 'premium' | 'turbo';

/** What the app knows of a voice without asking the backend. */
export interface VoiceProfile {
  id: string;
  engine: EngineId;
  name: string;
  /** A primary subtag, such as `en`. */
  language: string;
  accent: string;
  sizeMb: number;
  tier: VoiceTier;
  rewardHours: number | null;
  /** The bundled preview's path from the project's root, or null if none has been rendered. */
  sampleAsset: string | null;
  /** The works that the voice is made from, as their licences ask us to name them. */
  credits: { work: string; address: string; licence: string }[];
}

export interface Voice extends VoiceProfile {
  state: 'remote' | 'downloading' | 'ready' | 'error';
  localPath: string | null;
}

export type VoiceFileRole = 'model' | 'config' | 'pack' | 'style';

/** A file's name includes its digest, so voices that share a file name share its content. */
export interface VoiceFile {
  role: VoiceFileRole;
  name: string;
  bytes: number;
  md5: string;
}

/** An entry of the `manifest.json` array that the voice builder writes beside `files/`. */
export interface BuiltVoice {
  id: string;
  engine: EngineId;
  language: string;
  sizeMb: number;
  files: VoiceFile[];
}

/** An entry of `GET /voices`. `url` is the model's. */
export interface PublishedVoice extends BuiltVoice {
  url: string;
  files: (VoiceFile & { url: string })[];
}

/** A downloaded voice, with the stored path of each of its files. */
export interface InstalledVoice {
  id: string;
  engine: EngineId;
  language: string;
  paths: { model: string; config: string; pack: string; style?: string };
}
