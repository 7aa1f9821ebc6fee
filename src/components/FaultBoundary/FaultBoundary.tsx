import { Component, type ReactNode } from 'react';
import { DiskFullError } from '../../utils/errors';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { SystemBars } from '../SystemBars';

interface FaultBoundaryProps {
  onFault(error: unknown): void;
  children: ReactNode;
}

interface FaultBoundaryState {
  fault: { error: unknown } | null;
}

/** Turns an unexpected error into a screen with a way on. */
export class FaultBoundary extends Component<FaultBoundaryProps, FaultBoundaryState> {
  override state: FaultBoundaryState = { fault: null };

  static getDerivedStateFromError(error: unknown): FaultBoundaryState {
    return { fault: { error } };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onFault(error);
  }

  private retry = (): void => {
    this.setState({ fault: null });
  };

  override render(): ReactNode {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    const isDiskFull = fault.error instanceof DiskFullError;
    return (
      <Screen>
        <SystemBars />
        <EmptyState
          picture="alert"
          headline={isDiskFull ? 'Your phone is out of space' : 'Something went wrong'}
          text="Your books and your place in them are still on this phone."
          actions={[{ label: 'Try again', onPress: this.retry }]}
        />
      </Screen>
    );
  }
}
