import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';

interface BackToTodayButtonProps {
  onPress: () => void;
}

export function BackToTodayButton({ onPress }: BackToTodayButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Button
      isCompact
      variant="tonal"
      icon="calendar-today"
      label={t('today.backToToday')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
    boxShadow: shadows.floating,
  },
}));
