import { useEffect, useState } from 'react';

import { useServices } from '../../context/RuntimeContext';
import { ApiError } from '../../services/api/apiError';
import { useIsOnline } from '../sync/useIsOnline';

type PdfLoader = () => Promise<Uint8Array>;

interface LoadResult {
  loadPdf: PdfLoader;
  /** Null when loading failed. */
  bytes: Uint8Array | null;
  wasOnline: boolean;
}

export interface PdfState {
  /** The result of the current loader; null while it runs and after it fails. */
  bytes: Uint8Array | null;
  /** The previous PDF stays here while the next one loads, so the preview does not blink. */
  displayedBytes: Uint8Array | null;
  hasFailed: boolean;
  retry: () => void;
}

/**
 * Runs `loadPdf` whenever its identity changes, so it must be memoized. A load that failed offline
 * is repeated on reconnect.
 */
export function usePdf(loadPdf: PdfLoader): PdfState {
  const { logger } = useServices();
  const [result, setResult] = useState<LoadResult | null>(null);
  const isOnline = useIsOnline();
  const hasFailedOffline = result?.bytes === null && !result.wasOnline;
  const isSettled = result?.loadPdf === loadPdf && !(hasFailedOffline && isOnline);

  useEffect(() => {
    if (isSettled) return undefined;
    let isCurrent = true;
    loadPdf().then(
      (bytes) => {
        if (isCurrent) setResult({ loadPdf, bytes, wasOnline: isOnline });
      },
      (error: unknown) => {
        // A failed download is routine offline, and the screen explains it.
        if (!(error instanceof ApiError)) logger.logError('Loading the PDF failed', error);
        if (isCurrent) setResult({ loadPdf, bytes: null, wasOnline: isOnline });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [isSettled, isOnline, loadPdf, logger]);

  return {
    bytes: isSettled ? result.bytes : null,
    displayedBytes: result?.bytes ?? null,
    hasFailed: isSettled && result.bytes === null,
    retry: () => setResult(null),
  };
}
