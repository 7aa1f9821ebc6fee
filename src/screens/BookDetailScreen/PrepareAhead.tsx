import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressCard } from '../../components/ProgressCard';
import { useServices } from '../../hooks/useServices';
import { usePlayer } from '../../hooks/useStores';
import type { PreparationProblem } from '../../stores/player';
import { PrepareSheet } from './PrepareSheet';

const REASONS: Record<PreparationProblem, string> = {
  noVoice: 'Choose a voice first.',
  voiceUnavailable: "This voice isn't available.",
  voiceLocked: 'This voice is locked.',
  turboLimit: "Today's free Turbo time is used up.",
  readOnly: 'This book is read-only on the free plan.',
  diskFull: 'Your phone is out of space.',
  cacheFull: 'The cache is full.',
  unspeakable: "This voice can't say one of the sentences.",
  tooHeavyWhenLocked: 'This voice needs the app to be open.',
  unexpected: 'Something went wrong.',
};

export function PrepareAhead({ bookId }: { bookId: string }): ReactElement {
  const { player, showFailure } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const preparation = usePlayer((state) =>
    state.preparation?.bookId === bookId ? state.preparation : null,
  );
  const stop = (): void => void player.prepareAhead.stop().catch(showFailure);

  if (!preparation) {
    return (
      <>
        <Button
          label="Prepare ahead"
          icon="download"
          look="tinted"
          onPress={() => setIsChoosing(true)}
        />
        {isChoosing && <PrepareSheet bookId={bookId} onClose={() => setIsChoosing(false)} />}
      </>
    );
  }

  const { status, fraction } = preparation;
  const dismiss = [{ label: 'Dismiss', onPress: stop }];
  if (status.kind === 'done') {
    return (
      <Notice icon="check" text="The audio is ready, and plays at any speed." actions={dismiss} />
    );
  }
  if (status.kind === 'stopped') {
    const text = `Preparing stopped. ${REASONS[status.problem]} The audio made so far is kept.`;
    return <Notice icon="alert" text={text} actions={dismiss} />;
  }
  return (
    <ProgressCard
      title="Preparing ahead"
      detail={
        status.kind === 'waiting'
          ? 'Waiting for the book that is playing.'
          : 'This runs while Inkhum is open or playing.'
      }
      fraction={fraction}
      action={{ label: 'Stop', spokenLabel: 'Stop preparing', onPress: stop }}
    />
  );
}
