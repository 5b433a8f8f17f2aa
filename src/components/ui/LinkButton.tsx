import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import type { ColorName } from '../../theme/colors';
import { size, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LinkButtonProps extends Action {
  color?: ColorName;
  isCentered?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function LinkButton({
  label,
  icon,
  onPress,
  color = 'primary',
  isCentered = false,
  disabled,
  'aria-label': accessibleName = label,
}: LinkButtonProps): ReactElement {
  const handlePress = useExclusiveCallback(onPress);
  return (
    <Touchable
      aria-label={accessibleName}
      disabled={disabled}
      onPress={handlePress}
      style={[styles.link, isCentered && styles.centered]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="secondaryStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    // The touch target extends into the surrounding gap, so the link is laid out like a line of text.
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  centered: { justifyContent: 'center', marginVertical: 0 },
});
