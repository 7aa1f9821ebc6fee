import { useState } from 'react';
import type { CatalogBook } from '../../api/contract';
import { TimedOutError, UnreachableError } from '../../api/errors';
import type { AddResult } from '../../books/addResult';
import { downloadFromCatalog } from '../../books/downloadFromCatalog';
import { useServices } from '../../hooks/useServices';
import { CancelledError, RefusedError } from '../../utils/errors';

type CatalogDownload =
  { kind: 'underWay'; fraction: number; cancel(): void } | { kind: 'failed'; message: string };

export interface CatalogDownloads {
  byBookId: Record<number, CatalogDownload | undefined>;
  start(book: CatalogBook): Promise<void>;
}

function describeFailure(error: unknown): string | null {
  if (error instanceof TimedOutError) return 'The download stalled.';
  if (error instanceof UnreachableError) return 'The connection broke.';
  if (error instanceof RefusedError) return "This book can't be downloaded just now.";
  return null;
}

export function useCatalogDownloads(
  ensureRoom: () => boolean,
  showResult: (result: AddResult) => void,
): CatalogDownloads {
  const { api, device, library, showFailure } = useServices();
  const [byBookId, setByBookId] = useState<CatalogDownloads['byBookId']>({});

  async function start(book: CatalogBook): Promise<void> {
    if (!ensureRoom()) return;
    const cancellation = new AbortController();
    const show = (download?: CatalogDownload): void =>
      setByBookId((others) => ({ ...others, [book.id]: download }));
    const onProgress = (fraction: number): void =>
      show({ kind: 'underWay', fraction, cancel: () => cancellation.abort() });

    onProgress(0);
    try {
      const { files } = device;
      const { signal } = cancellation;
      showResult(await downloadFromCatalog(book, { api, files, library, signal, onProgress }));
      show();
    } catch (error) {
      const message = describeFailure(error);
      show(message ? { kind: 'failed', message } : undefined);
      if (!message && !(error instanceof CancelledError)) showFailure(error);
    }
  }

  return { byBookId, start };
}
