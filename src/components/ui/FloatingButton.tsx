import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  /** The accessible name. */
  label: string;
  bottomInset: number;
  onPress: () => void;
}

/** The bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_INSET = size.floatingButton + 2 * spacing.lg;

export function FloatingButton({ label, bottomInset, onPress }: FloatingButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + spacing.lg }]}
    >
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: size.floatingButton,
    height: size.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
}));
