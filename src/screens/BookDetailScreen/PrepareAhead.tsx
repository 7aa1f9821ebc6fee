import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressCard } from '../../components/ProgressCard';
import { useServices } from '../../hooks/useServices';
import { usePlayer } from '../../hooks/useStores';
import { PreparationStopped } from './PreparationStopped';
import { PrepareSheet } from './PrepareSheet';

export function PrepareAhead({ bookId }: { bookId: string }): ReactElement {
  const { player, showFailure } = useServices();
  const [isChoosing, setIsChoosing] = useState(false);
  const preparation = usePlayer((state) =>
    state.preparation?.bookId === bookId ? state.preparation : null,
  );
  const stop = (): void => void player.prepareAhead.stop().catch(showFailure);

  function chooseAgain(): void {
    stop();
    setIsChoosing(true);
  }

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
  if (status.kind === 'done') {
    return (
      <Notice icon="check" text="The audio is ready, and plays at any speed." onDismiss={stop} />
    );
  }
  if (status.kind === 'stopped') {
    return (
      <PreparationStopped
        bookId={bookId}
        problem={status.problem}
        onRetry={chooseAgain}
        onDismiss={stop}
      />
    );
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
