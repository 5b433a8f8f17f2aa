import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '../../components/ui/state/ErrorState';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function StartupFailureScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View style={styles.screen}>
      <ErrorState
        title={t('errors.startup.title')}
        message={t('errors.startup.message')}
        onRetry={resetErrorBoundary}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
