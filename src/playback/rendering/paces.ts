import { listVoicePaces, saveVoicePace, type VoicePace } from '../../db/voicePaces';
import type { PlayerStore } from '../../stores/player';
import { SPEED } from '../../types/settings';
import type { PlayerParts } from '../player';
import { inBackground } from '../problems';

/** Older renders fade, because a phone slows as it warms up. */
const REMEMBERED_AUDIO_MS = 180_000;
/** Less than this is mostly the model warming up, and short openings, which cost more. */
const ENOUGH_TO_JUDGE_MS = 8_000;

/** What this phone's own renders have shown of each voice. */
export interface Paces {
  load(): Promise<void>;
  learn(render: VoicePace): void;
  /** Time spent rendering for each unit of audio. Null until the voice has rendered. */
  costOf(voiceId: string): number | null;
  /** False until enough of the voice has been rendered to judge. */
  isOutpaced(voiceId: string, speed: number): boolean;
  /** How much longer than an average narrator the voice takes over a text. */
  stretchOf(voiceId: string): number;
}

type Parts = Pick<PlayerParts, 'db' | 'reportError'> & { store: PlayerStore };

export function createPaces({ db, reportError, store }: Parts): Paces {
  const paces = new Map<string, VoicePace>();

  function keep(pace: VoicePace): void {
    paces.set(pace.voiceId, pace);
    if (pace.audioMs < ENOUGH_TO_JUDGE_MS) return;
    const hundredths = Math.round((100 * pace.audioMs) / pace.renderMs);
    const speed = Math.min(SPEED.max, Math.floor(hundredths / 10) / 10);
    const { keepsUpTo } = store.getState();
    if (keepsUpTo[pace.voiceId] === speed) return;
    store.setState({ keepsUpTo: { ...keepsUpTo, [pace.voiceId]: speed } });
  }

  return {
    async load() {
      (await listVoicePaces(db)).forEach(keep);
    },
    learn(render) {
      const known = paces.get(render.voiceId);
      const pace = known ? blend(known, render) : render;
      keep(pace);
      inBackground(saveVoicePace(db, pace), reportError);
    },
    costOf(voiceId) {
      const pace = paces.get(voiceId);
      return pace ? pace.renderMs / pace.audioMs : null;
    },
    isOutpaced: (voiceId, speed) => speed > (store.getState().keepsUpTo[voiceId] ?? Infinity),
    stretchOf(voiceId) {
      const pace = paces.get(voiceId);
      // A few headings, with their long pauses, say little about the voice.
      return pace && pace.audioMs >= REMEMBERED_AUDIO_MS ? pace.audioMs / pace.typicalMs : 1;
    },
  };
}

function blend(known: VoicePace, render: VoicePace): VoicePace {
  const weight = Math.min(1, REMEMBERED_AUDIO_MS / known.audioMs);
  return {
    voiceId: known.voiceId,
    audioMs: known.audioMs * weight + render.audioMs,
    renderMs: known.renderMs * weight + render.renderMs,
    typicalMs: known.typicalMs * weight + render.typicalMs,
  };
}
