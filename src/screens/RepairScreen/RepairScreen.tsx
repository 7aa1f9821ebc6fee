import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SystemBars } from '../../components/SystemBars';
import type { RepairStep } from '../../stores/repair';
import { formatPercent } from '../../utils/format';
import { describeLosses } from './describeLosses';

interface RepairScreenProps {
  step: RepairStep;
  onBegin(): void;
  onDecline(): void;
}

/** Stands in place of every other screen, since any of them may rest on what is damaged. */
export function RepairScreen({ step, onBegin, onDecline }: RepairScreenProps): ReactElement {
  const [hasBegun, setHasBegun] = useState(false);

  function begin(): void {
    setHasBegun(true);
    onBegin();
  }

  return (
    <Screen>
      <SystemBars />
      {step.kind === 'offered' && (
        <EmptyState
          picture="alert"
          headline="Your library needs repair"
          text="Inkhum can't read part of what it has stored. A repair reads your books again from the copies on this phone, and clears saved audio."
          actions={[
            { label: 'Repair library', busy: hasBegun, onPress: begin },
            { label: 'Not now', look: 'plain', disabled: hasBegun, onPress: onDecline },
          ]}
        />
      )}
      {step.kind === 'reading' && (
        <EmptyState
          picture="library"
          headline="Repairing your library"
          text={`Reading your books again: ${formatPercent(step.fraction)}`}
        />
      )}
      {step.kind === 'done' && (
        <EmptyState
          picture="check"
          headline="Your library is repaired"
          text={describeLosses(step.losses)}
          actions={[{ label: 'Continue', onPress: step.accept }]}
        />
      )}
    </Screen>
  );
}
