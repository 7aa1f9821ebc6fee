import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { VoiceMedal } from '../components/VoiceMedal';
import { useServices } from '../hooks/useServices';
import { useStackNavigation } from '../hooks/useStackNavigation';
import { useCondition, usePlan, useVoices } from '../hooks/useStores';
import { latestReward, wholeHoursListened } from '../plan/rewards';
import { useTheme } from '../theme';

/** Tells of a newly earned voice once. One earned on a locked phone waits for the next look. */
export function EarnedVoice(): ReactElement | null {
  const { plan, player, device, showFailure } = useServices();
  const navigation = useStackNavigation();
  const { hasLargeText } = useTheme();
  const isLooking = useCondition('foreground');
  const hoursListened = usePlan(({ usage }) => wholeHoursListened(usage));
  const celebratedHours = usePlan((state) => state.celebratedHours);
  const reward = latestReward(useVoices(), hoursListened);
  const isShown = isLooking && reward !== null && reward.hours > celebratedHours;

  useEffect(() => {
    if (isShown) notificationAsync(NotificationFeedbackType.Success).catch(device.reportError);
  }, [isShown, device]);

  if (!isShown) return null;
  const { voice, hours } = reward;

  function close(): void {
    plan.markCelebrated(hours).catch(showFailure);
  }

  function showVoices(): void {
    const { book } = player.store.getState();
    close();
    navigation.navigate('VoicePicker', book ? { bookId: book.id } : undefined);
  }

  return (
    <Sheet title="You earned a voice" onClose={close}>
      {!hasLargeText && <VoiceMedal name={voice.name} />}
      <AppText variant="display" centered>
        Meet {voice.name}
      </AppText>
      <AppText color="inkSoft" centered>
        You have listened for {hours} hours, and {voice.name} is now yours to keep, on any plan.
      </AppText>
      <Button label="See your voices" onPress={showVoices} />
    </Sheet>
  );
}
