import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Button, type Action } from '../ui/Button';
import { ActionBar } from '../ui/layout/ActionBar';
import { ProgressBar } from '../ui/ProgressBar';

interface ImportActionBarProps extends Action {
  disabled: boolean;
  isLoading?: boolean;
  /** Replaces the button with a progress bar unless it is null. */
  progress: number | null;
}

export function ImportActionBar({ progress, ...buttonProps }: ImportActionBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionBar>
      {progress === null ? (
        <Button {...buttonProps} />
      ) : (
        <View style={styles.progress}>
          <AppText variant="secondaryStrong">{t('dataTransfer.import.progress')}</AppText>
          <ProgressBar label={t('dataTransfer.import.progress')} fraction={progress} />
        </View>
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: size.button, justifyContent: 'center', gap: spacing.sm },
});
