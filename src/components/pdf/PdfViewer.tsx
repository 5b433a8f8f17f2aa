import { fromByteArray } from 'base64-js';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '../../context/RuntimeContext';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { ErrorState } from '../ui/state/ErrorState';
import PdfPages from './PdfPages';

interface PdfViewerProps {
  /** Null while the PDF is being printed or downloaded. */
  bytes: Uint8Array | null;
  caption: string;
}

export function PdfViewer({ bytes, caption }: PdfViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { logger } = useServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const base64 = useMemo(() => bytes && fromByteArray(bytes), [bytes]);

  async function handleError(message: string): Promise<void> {
    logger.logError('Rendering the PDF failed', message);
    setStatus('failed');
  }

  if (status === 'failed') {
    return (
      <ErrorState
        title={t('certificate.viewer.renderFailed')}
        message={t('certificate.viewer.renderFailedMessage')}
        onRetry={() => setStatus('loading')}
      />
    );
  }

  return (
    <View style={styles.viewer}>
      <View style={styles.pages}>
        {base64 !== null && (
          <PdfPages
            base64={base64}
            labels={{
              region: t('certificate.viewer.label'),
              zoomIn: t('certificate.viewer.zoomIn'),
              zoomOut: t('certificate.viewer.zoomOut'),
            }}
            onLoad={async () => setStatus('loaded')}
            onError={handleError}
            dom={{ style: styles.pages, bounces: false, contentInsetAdjustmentBehavior: 'never' }}
          />
        )}
        {status === 'loading' && (
          <View style={styles.progress}>
            <ActivityIndicator
              size="large"
              color={colors.primary}
              aria-label={t('common.loading')}
            />
            <AppText color="textSecondary">{t('certificate.viewer.loading')}</AppText>
          </View>
        )}
      </View>
      <AppText variant="secondary" color="textSecondary" align="center" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.neutralTint },
  pages: { flex: 1 },
  progress: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  caption: { flexShrink: 0, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
