import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PdfState } from '../../hooks/certificate/usePdf';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { PdfViewer } from '../pdf/PdfViewer';
import { EmptyState } from '../ui/state/EmptyState';
import { ErrorState } from '../ui/state/ErrorState';

interface DocumentViewProps {
  pdf: PdfState;
  /** A saved document is read or downloaded; any other is printed. */
  isSaved: boolean;
  caption: string;
}

export function DocumentView({ pdf, isSaved, caption }: DocumentViewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!pdf.hasFailed) return <PdfViewer bytes={pdf.displayedBytes} caption={caption} />;
  if (isSaved && !isOnline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t('certificate.viewer.offline')}
        message={t('certificate.viewer.offlineMessage')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: pdf.retry }}
      />
    );
  }
  const failure = isSaved ? 'downloadFailed' : 'printFailed';
  return (
    <ErrorState
      title={t(`certificate.viewer.${failure}`)}
      message={t(`certificate.viewer.${failure}Message`)}
      onRetry={pdf.retry}
    />
  );
}
