import type { DownloadFailure } from '../stores/voices';

export const DOWNLOAD_FAILURE_MESSAGES: Record<DownloadFailure, string> = {
  offline: "You're offline. Connect to download this voice.",
  interrupted: 'The connection broke. Try again to carry on.',
  refused: "This voice can't be downloaded just now.",
  damaged: 'The download arrived damaged. Try again.',
  diskFull: 'Your phone needs more free space for this voice.',
};
