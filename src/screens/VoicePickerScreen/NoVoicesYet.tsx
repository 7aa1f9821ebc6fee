import { type ReactElement, useEffect } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { useServices } from '../../hooks/useServices';
import { useCondition } from '../../hooks/useStores';

const ASK_EVERY_MS = 3000;

/** Keeps asking a backend that has not finished building its first voice. */
export function NoVoicesYet(): ReactElement {
  const { voices, device } = useServices();
  const isOnline = useCondition('online');
  const isAsking = useIsOnScreen() && isOnline;

  useEffect(() => {
    if (!isAsking) return;
    const timer = setInterval(() => voices.catchUp().catch(device.reportError), ASK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isAsking, voices, device]);

  return (
    <EmptyState
      picture={isOnline ? 'voice' : 'offline'}
      headline={isOnline ? 'The voices are on their way' : 'Connect to download voices'}
      text="They will appear here by themselves."
    />
  );
}
