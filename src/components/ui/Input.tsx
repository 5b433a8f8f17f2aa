import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, size, spacing } from '../../theme/tokens';
import { fontFamily, typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** A text box with no label and no form binding. Forms use `TextField`. */
export function Input({
  icon,
  leading,
  trailing,
  isInvalid = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.container}>
      <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid]} />
      {leading}
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color="textSecondary" />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          icon && styles.afterIcon,
          inputProps.multiline && styles.multiline,
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  // The border is a layer of its own, so that it adds no height around 48-point buttons.
  frame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.surface },
  invalid: { borderColor: colors.danger },
  icon: { paddingLeft: spacing.md },
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    fontFamily: fontFamily.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  afterIcon: { paddingLeft: spacing.sm },
  multiline: { maxHeight: 180, paddingVertical: 13, textAlignVertical: 'top' },
}));
