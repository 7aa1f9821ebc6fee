import type { ReactElement } from 'react';
import { ChoiceRow } from '../../components/ChoiceRow';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../hooks/useServices';
import { usePlayer } from '../../hooks/useStores';
import type { SleepChoice } from '../../playback/player';
import { formatClock } from '../../utils/time';

const CHOICES: SleepChoice[] = ['off', 5, 15, 30, 45, 60, 'endOfChapter'];

function nameOf(choice: SleepChoice): string {
  if (choice === 'off') return 'Off';
  return choice === 'endOfChapter' ? 'End of chapter' : `${choice} minutes`;
}

export function SleepSheet({ onClose }: { onClose(): void }): ReactElement {
  const { player } = useServices();
  const chosen = usePlayer(({ sleep }) => (sleep.kind === 'counting' ? sleep.minutes : sleep.kind));
  const timeLeft = usePlayer(({ sleep }) =>
    sleep.kind === 'counting' ? `${formatClock(sleep.remainingMs)} left` : undefined,
  );

  function choose(choice: SleepChoice): void {
    player.setSleepTimer(choice);
    onClose();
  }

  return (
    <Sheet title="Sleep timer" onClose={onClose}>
      <RowGroup>
        {CHOICES.map((choice) => (
          <ChoiceRow
            key={choice}
            title={nameOf(choice)}
            value={choice === chosen ? timeLeft : undefined}
            chosen={choice === chosen}
            onPress={() => choose(choice)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
