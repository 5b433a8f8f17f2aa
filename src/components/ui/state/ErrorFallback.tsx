import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../../theme/useTheme';
import { ErrorState } from './ErrorState';

export function ErrorFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      <ErrorState
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}
