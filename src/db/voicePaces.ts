import type { Sql } from '../types/sqlite';

/** Totals over a voice's recent renders on this phone. */
export interface VoicePace {
  voiceId: string;
  audioMs: number;
  renderMs: number;
  /** How long an average narrator takes over the same text. */
  typicalMs: number;
}

export function listVoicePaces(sql: Sql): Promise<VoicePace[]> {
  return sql.all<VoicePace>('SELECT * FROM voicePaces');
}

export function saveVoicePace(sql: Sql, pace: VoicePace): Promise<void> {
  return sql.run(
    'INSERT OR REPLACE INTO voicePaces (voiceId, audioMs, renderMs, typicalMs) VALUES (?, ?, ?, ?)',
    [pace.voiceId, pace.audioMs, pace.renderMs, pace.typicalMs],
  );
}
