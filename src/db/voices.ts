import type { Sql } from '../types/sqlite';
import type { VoiceFile } from '../types/voice';

/** A voice that the listener has downloaded, or begun to. */
export interface HeldVoice {
  id: string;
  state: 'downloading' | 'ready';
  files: VoiceFile[];
}

/** Oldest first. */
export async function listHeldVoices(sql: Sql): Promise<HeldVoice[]> {
  const rows = await sql.all<Omit<HeldVoice, 'files'> & { files: string }>(
    'SELECT * FROM voices ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, files: JSON.parse(row.files) }));
}

export function saveHeldVoice(sql: Sql, voice: HeldVoice): Promise<void> {
  return sql.run(
    `INSERT INTO voices (id, state, files) VALUES (?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET state = excluded.state, files = excluded.files`,
    [voice.id, voice.state, JSON.stringify(voice.files)],
  );
}

export function deleteHeldVoice(sql: Sql, voiceId: string): Promise<void> {
  return sql.run('DELETE FROM voices WHERE id = ?', [voiceId]);
}
