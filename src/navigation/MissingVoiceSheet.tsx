import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Announcement } from '../components/Announcement';
import { AppText } from '../components/AppText';
import { Button, type ButtonProps } from '../components/Button';
import { Notice } from '../components/Notice';
import { ProgressBar } from '../components/ProgressBar';
import { Sheet } from '../components/Sheet';
import { useServices } from '../hooks/useServices';
import { useVoices } from '../hooks/useStores';
import { FREE_VOICES } from '../plan/gates';
import { formatPercent, formatSize, MEGABYTE } from '../utils/format';
import { DOWNLOAD_FAILURE_MESSAGES } from '../voices/failureMessages';
import { styles } from './MissingVoiceSheet.styles';

const TITLE = "This voice isn't available";
const SETBACKS = {
  ...DOWNLOAD_FAILURE_MESSAGES,
  locked: 'This voice comes with Premium.',
  voiceLimit: `The free plan keeps ${FREE_VOICES} voices on your phone. Choose one of them, or swap one out.`,
};

interface MissingVoiceSheetProps {
  voiceId: string | null;
  chooseVoice: ButtonProps;
}

export function MissingVoiceSheet({ voiceId, chooseVoice }: MissingVoiceSheetProps): ReactElement {
  const { player, voices: shelf, showFailure } = useServices();
  const voice = useVoices().find(({ id }) => id === voiceId);
  const [setback, setSetback] = useState<string | null>(null);
  const isDownloading = voice?.state === 'downloading';

  async function downloadAndCarryOn(id: string): Promise<void> {
    const { status } = player.store.getState();
    setSetback(null);
    const outcome = await shelf.download(id);
    if (outcome === 'cancelled') return;
    if (outcome !== 'ready') return setSetback(SETBACKS[outcome]);
    // Someone who closed this sheet meanwhile does not expect the book to start by itself.
    if (player.store.getState().status === status) await player.play();
  }

  return (
    <Sheet title={TITLE} onClose={player.pause}>
      <Announcement text={`Paused. ${TITLE}`} />
      <AppText color="inkSoft">
        {voice
          ? `${voice.name} is missing or damaged. The download is up to ${formatSize(voice.sizeMb * MEGABYTE)}, and the book then carries on.`
          : 'It is no longer on offer. Any other voice can carry on from your place.'}
      </AppText>
      {setback !== null && <Notice icon="alert" text={setback} />}
      {isDownloading && (
        <View style={styles.stack}>
          <AppText aria-hidden variant="strong">
            Downloading {formatPercent(voice.fraction)}
          </AppText>
          <ProgressBar fraction={voice.fraction} label={`Downloading ${voice.name}`} />
        </View>
      )}
      <View style={styles.stack}>
        {voice && !isDownloading && (
          <Button
            label="Re-download"
            onPress={() => downloadAndCarryOn(voice.id).catch(showFailure)}
          />
        )}
        <Button look={voice ? 'outlined' : 'solid'} {...chooseVoice} />
      </View>
    </Sheet>
  );
}
