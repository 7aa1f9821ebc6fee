import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Toast } from '../components/Toast';
import { useServices } from '../hooks/useServices';
import { EarnedVoice } from './EarnedVoice';
import { OpenedBooks } from './OpenedBooks';
import { PlaybackPrompt } from './PlaybackPrompt';

/** What may need the listener's attention on any screen. */
export function Overlays(): ReactElement {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  return (
    <>
      <OpenedBooks />
      <EarnedVoice />
      <PlaybackPrompt />
      {toast && <Toast toast={toast} onDismiss={toasts.dismiss} />}
    </>
  );
}
