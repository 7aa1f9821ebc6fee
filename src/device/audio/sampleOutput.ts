import type { AudioSource } from 'expo-audio';
import type { SampleOutput } from '../../types/audio';
import type { AudioLibrary } from './library';

export function createSampleOutput(
  library: AudioLibrary,
  previewOf: (voiceId: string) => AudioSource | undefined,
): SampleOutput {
  let stopCurrent: (() => void) | null = null;

  function playToEnd(source: AudioSource): Promise<void> {
    return new Promise((resolve, reject) => {
      const player = library.createAudioPlayer(source);
      const subscriptions = [
        player.addListener('interruption', stop),
        player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
          if (error) reject(new Error(error));
          if (error || didJustFinish) stop();
        }),
      ];

      function stop(): void {
        stopCurrent = null;
        for (const subscription of subscriptions) subscription.remove();
        player.pause();
        player.remove();
        // A player that is only removed lives on, and captures the headset's buttons.
        player.release();
        resolve();
      }

      stopCurrent = stop;
      try {
        player.play();
      } catch {
        // iOS throws when it will not give us the audio, as during a call.
        stop();
      }
    });
  }

  return {
    async play(sample) {
      stopCurrent?.();
      const source = sample.kind === 'file' ? { uri: sample.uri } : previewOf(sample.voiceId);
      if (!source) throw new Error('The voice has no bundled preview');
      await playToEnd(source);
    },
    stop: () => stopCurrent?.(),
  };
}
