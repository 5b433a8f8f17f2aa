import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { type ColorPair, TONE_COLORS } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONE_COLORS.primary,
  neutral: TONE_COLORS.neutral,
  danger: TONE_COLORS.danger,
  onGradient: { foreground: 'onGradient', background: 'gradientTint' },
  onGradientPrimary: { foreground: 'gradientEnd', background: 'onGradient' },
} satisfies Record<string, ColorPair>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

/** A labelled command that a component renders as a button or a link. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** Ignores presses while `isLoading` is set or the promise returned by `onPress` is pending. */
export function Button({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  disabled,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const handlePress = useExclusiveCallback(() => (isLoading ? undefined : onPress()));

  // With no icon to replace, a spinner beside the label would widen the button and wrap its row.
  const isLabelCovered = isLoading && !icon;
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator
          aria-hidden
          color={colors[foreground]}
          style={isLabelCovered && StyleSheet.absoluteFill}
        />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <AppText
        variant={isCompact ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={isLabelCovered && styles.coveredLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.touchTarget, gap: 6, paddingHorizontal: spacing.sm },
  coveredLabel: { opacity: 0 },
});
