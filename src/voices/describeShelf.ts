import type { HeldVoice } from '../db/voices';
import type { DownloadFailure, ShelfVoice } from '../stores/voices';
import type { PublishedVoice, VoiceFile } from '../types/voice';
import { MEGABYTE } from '../utils/format';
import { VOICE_PROFILES } from './catalog';
import { storedPath } from './voiceFiles';

export interface ShelfContents {
  /** Null until the backend has answered once. */
  published: PublishedVoice[] | null;
  held: HeldVoice[];
  /** By file name, how much has come of the voices that are not ready yet. */
  arrivedBytes: Map<string, number>;
  /** By voice id, for the downloads under way. */
  fractions: Map<string, number>;
  failures: Map<string, DownloadFailure>;
}

function stateOf(voiceId: string, contents: ShelfContents): ShelfVoice['state'] {
  if (contents.fractions.has(voiceId)) return 'downloading';
  if (contents.held.some(({ id, state }) => id === voiceId && state === 'ready')) return 'ready';
  return contents.failures.has(voiceId) ? 'error' : 'remote';
}

export function describeShelf(contents: ShelfContents): ShelfVoice[] {
  const { published, held, arrivedBytes, fractions, failures } = contents;
  const ready = held.filter((voice) => voice.state === 'ready');
  const namesOnPhone = new Set(ready.flatMap((voice) => voice.files.map((file) => file.name)));
  const bytesToFetch = ({ name, bytes }: VoiceFile): number =>
    namesOnPhone.has(name) ? 0 : bytes - (arrivedBytes.get(name) ?? 0);

  const voices: ShelfVoice[] = [];
  for (const profile of VOICE_PROFILES) {
    const offer = published?.find((voice) => voice.id === profile.id);
    const isOffered = published ? offer !== undefined : profile.sampleAsset !== null;
    const heldVoice = held.find((voice) => voice.id === profile.id);
    if (!isOffered && !heldVoice && !failures.has(profile.id)) continue;

    const model = heldVoice?.files.find((file) => file.role === 'model');
    const state = stateOf(profile.id, contents);
    voices.push({
      ...profile,
      sizeMb: offer?.sizeMb ?? profile.sizeMb,
      state,
      localPath: model && state === 'ready' ? storedPath(model) : null,
      downloadBytes: offer
        ? offer.files.reduce((sum, file) => sum + bytesToFetch(file), 0)
        : profile.sizeMb * MEGABYTE,
      fraction: fractions.get(profile.id) ?? 0,
      failure: failures.get(profile.id) ?? null,
    });
  }
  return voices;
}
