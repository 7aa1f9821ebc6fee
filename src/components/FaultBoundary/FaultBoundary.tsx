import { Component, type ReactNode } from 'react';
import { DiskFullError } from '../../utils/errors';
import type { ButtonProps } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { SystemBars } from '../SystemBars';

const NOTHING_LOST = 'Your books and your place in them are still on this phone.';

interface FaultBoundaryProps {
  onFault(error: unknown): void;
  /** Offered once trying again has not helped. */
  onRepair(): void;
  children: ReactNode;
}

interface FaultBoundaryState {
  fault: { error: unknown } | null;
  hasRetried: boolean;
}

/** Turns an unexpected error into a screen with a way on. */
export class FaultBoundary extends Component<FaultBoundaryProps, FaultBoundaryState> {
  override state: FaultBoundaryState = { fault: null, hasRetried: false };

  static getDerivedStateFromError(error: unknown): Partial<FaultBoundaryState> {
    return { fault: { error } };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onFault(error);
  }

  private retry = (): void => {
    this.setState({ fault: null, hasRetried: true });
  };

  private repair = (): void => {
    this.props.onRepair();
    this.retry();
  };

  override render(): ReactNode {
    const { fault, hasRetried } = this.state;
    if (!fault) return this.props.children;
    const isDiskFull = fault.error instanceof DiskFullError;
    const actions: ButtonProps[] = [{ label: 'Try again', onPress: this.retry }];
    if (hasRetried && !isDiskFull) {
      actions.push({ label: 'Try a repair', look: 'outlined', onPress: this.repair });
    }
    return (
      <Screen>
        <SystemBars />
        <EmptyState
          picture="alert"
          headline={isDiskFull ? 'Your phone is out of space' : 'Something went wrong'}
          text={isDiskFull ? `Free some, then try again. ${NOTHING_LOST}` : NOTHING_LOST}
          actions={actions}
        />
      </Screen>
    );
  }
}
