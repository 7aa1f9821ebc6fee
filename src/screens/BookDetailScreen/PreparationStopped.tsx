import type { ReactElement } from 'react';
import type { ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { PreparationProblem } from '../../stores/player';

type NextStep = 'chooseVoice' | 'freeSpace' | 'retry';

const STOPS: Record<PreparationProblem, { reason: string; nextStep: NextStep }> = {
  noVoice: { reason: 'This book needs a voice.', nextStep: 'chooseVoice' },
  voiceUnavailable: { reason: "This voice isn't available.", nextStep: 'chooseVoice' },
  voiceLocked: { reason: 'This voice is locked.', nextStep: 'chooseVoice' },
  turboLimit: { reason: "Today's free Turbo time is used up.", nextStep: 'chooseVoice' },
  unspeakable: { reason: "This voice can't say one of the sentences.", nextStep: 'chooseVoice' },
  diskFull: { reason: 'Your phone is out of space.', nextStep: 'freeSpace' },
  cacheFull: { reason: 'The cache is full.', nextStep: 'freeSpace' },
  readOnly: { reason: 'This book was read-only on the free plan.', nextStep: 'retry' },
  tooHeavyWhenLocked: { reason: 'This voice needs the app to be open.', nextStep: 'retry' },
  unexpected: { reason: 'Something went wrong.', nextStep: 'retry' },
};

interface PreparationStoppedProps {
  bookId: string;
  problem: PreparationProblem;
  onRetry(): void;
  onDismiss(): void;
}

export function PreparationStopped(props: PreparationStoppedProps): ReactElement {
  const { bookId, problem, onRetry, onDismiss } = props;
  const { navigate } = useStackNavigation();
  const { reason, nextStep } = STOPS[problem];
  const actions: Record<NextStep, ButtonProps> = {
    chooseVoice: { label: 'Choose voice', onPress: () => navigate('VoicePicker', { bookId }) },
    freeSpace: { label: 'Manage saved audio', onPress: () => navigate('SavedAudio') },
    retry: { label: 'Try again', onPress: onRetry },
  };
  return (
    <Notice
      icon="alert"
      text={`Preparing stopped. ${reason} The audio made so far is kept.`}
      actions={[actions[nextStep]]}
      onDismiss={onDismiss}
    />
  );
}
