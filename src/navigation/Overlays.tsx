import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { Announcement } from '../components/Announcement';
import { SheetHost } from '../components/SheetHost';
import { Toast } from '../components/Toast';
import { useServices } from '../hooks/useServices';
import { EarnedVoice } from './EarnedVoice';
import { OpenedBooks } from './OpenedBooks';
import { PlaybackPrompt } from './PlaybackPrompt';

/** Draws, over the screens, whatever may need the listener's attention on any of them. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const { toasts } = useServices();
  const toast = useStore(toasts.store, (state) => state.toast);
  return (
    <SheetHost topmost={toast && <Toast toast={toast} onDismiss={toasts.dismiss} />}>
      {children}
      <OpenedBooks />
      <EarnedVoice />
      <PlaybackPrompt />
      {toast && <Announcement text={toast.text} />}
    </SheetHost>
  );
}
