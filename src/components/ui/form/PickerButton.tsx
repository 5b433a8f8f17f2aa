import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, size, spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface PickerButtonProps {
  /** The accessible name is "label: value". */
  label: string;
  value: string | null;
  placeholder?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text box and opens a picker. */
export function PickerButton({
  label,
  value,
  placeholder = '',
  icon,
  trailingIcon = 'chevron-down',
  disabled,
  onPress,
}: PickerButtonProps): ReactElement {
  const styles = useStyles();
  const text = value ?? placeholder;

  function handlePress(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={handlePress}
      style={styles.button}
    >
      {icon && <Icon name={icon} size={20} color="textSecondary" />}
      <AppText color={value === null ? 'textSecondary' : 'text'} style={styles.text}>
        {text}
      </AppText>
      <Icon name={trailingIcon} size={20} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  text: { flex: 1 },
}));
