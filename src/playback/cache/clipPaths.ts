import type { Recording } from '../../db/recordings';

export const CLIPS_FOLDER = 'cache/clips';

export function folderNameOf(
  recording: Pick<Recording, 'bookId' | 'chapterIndex' | 'voiceId'>,
): string {
  return `${recording.bookId}.${recording.chapterIndex}.${recording.voiceId}`;
}

/** A clip's two files differ only in this. */
export function withExtension(clipPath: string, extension: 'wav' | 'm4a'): string {
  return clipPath.replace(/\w+$/, extension);
}
