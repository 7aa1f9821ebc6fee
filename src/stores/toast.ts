import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toasts {
  /** A new object each time, so the same words can be shown twice. */
  store: StoreApi<{ toast: { text: string } | null }>;
  show(text: string): void;
  dismiss(): void;
}

export function createToasts(): Toasts {
  const store: Toasts['store'] = createStore(() => ({ toast: null }));
  return {
    store,
    show: (text) => store.setState({ toast: { text } }),
    dismiss: () => store.setState({ toast: null }),
  };
}
