import { useServices } from '../../hooks/useServices';
import { usePlan, useSettings } from '../../hooks/useStores';
import { mayReadAlong } from '../../plan/gates';
import type { Settings } from '../../types/settings';

type View = Settings['playerView'];

interface PlayerView {
  view: View;
  /** The listener wants read-along but has used today's, so the plain text stands in for it. */
  isAtLimit: boolean;
  show(view: View): void;
}

export function usePlayerView(): PlayerView {
  const { settings, plan } = useServices();
  const wanted = useSettings((state) => state.playerView);
  const isAtLimit = usePlan((state) => wanted === 'readAlong' && !mayReadAlong(state));
  return {
    view: isAtLimit ? 'text' : wanted,
    isAtLimit,
    show(playerView) {
      // Midnight may have passed while the book was paused.
      plan.refresh();
      settings.setState({ playerView });
    },
  };
}
