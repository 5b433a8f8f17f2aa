import type { ReactElement } from 'react';

import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'plain' | 'tonal' | 'onGradient';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: IconButtonVariant;
  color?: ColorName;
  /** Shown beside the icon when it is above zero. */
  count?: number;
  disabled?: boolean;
}

const ICON_COLORS: Record<IconButtonVariant, ColorName> = {
  plain: 'text',
  tonal: 'onPrimaryTint',
  onGradient: 'onGradient',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = ICON_COLORS[variant],
  count = 0,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const handlePress = useExclusiveCallback(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      hitSlop={spacing.xs}
      isRepeatable
      onPress={handlePress}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={variant === 'onGradient' ? 22 : 24} color={color} />
      {count > 0 && (
        <AppText variant="secondaryStrong" color={color}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  plain: { minWidth: size.touchTarget, height: size.touchTarget },
  tonal: {
    minWidth: size.touchTarget,
    height: size.touchTarget,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  onGradient: {
    minWidth: 40,
    height: 40,
    paddingHorizontal: 9,
    borderRadius: radius.full,
    backgroundColor: colors.gradientTint,
  },
}));
