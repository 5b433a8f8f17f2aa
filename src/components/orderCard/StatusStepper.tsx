import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderStatus } from '../../domain/enumerations';
import type { ColorName } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { StatusPill } from '../ui/StatusPill';
import { Touchable } from '../ui/Touchable';

interface StatusStepperProps {
  status: Exclude<OrderStatus, 'cancelled'>;
  /** Shows the status as a pill before the bars, instead of a label under each bar. */
  isCompact: boolean;
  onPress: () => void;
}

const STEPS = ['new', 'scheduled', 'in_progress', 'done'] as const;

const PROGRESS_COLORS: Partial<Record<OrderStatus, ColorName>> = {
  waiting_parts: 'waiting',
  done: 'success',
};

export function StatusStepper({ status, isCompact, onPress }: StatusStepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = STEPS.indexOf(status === 'waiting_parts' ? 'in_progress' : status);
  const progressColor = PROGRESS_COLORS[status] ?? 'primary';

  return (
    <View style={styles.stepper}>
      {isCompact && (
        <View style={styles.pill}>
          <StatusPill status={status} />
        </View>
      )}
      {STEPS.map((step, index) => (
        <View key={step} aria-hidden style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= currentIndex ? colors[progressColor] : colors.border },
            ]}
          />
          {!isCompact && (
            <AppText
              variant={index === currentIndex ? 'captionStrong' : 'caption'}
              color={index === currentIndex ? progressColor : 'textSecondary'}
            >
              {t(`labels.orderStatus.${step}`)}
            </AppText>
          )}
        </View>
      ))}
      <Touchable
        aria-label={t('orderCard.status.stepper', { status: t(`labels.orderStatus.${status}`) })}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    minHeight: size.touchTarget,
    // The touch target extends into the header's padding.
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  pill: { marginRight: spacing.xs },
  step: { flex: 1, gap: 6 },
  bar: { height: 5, borderRadius: radius.full },
});
