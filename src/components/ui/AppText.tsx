import { mapValues } from 'es-toolkit/object/mapValues';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { type TextVariant, typography } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export const MAX_FONT_SCALE = 2;

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, styles[variant], colorStyles[color], align && styles[align], style]}
    />
  );
});

const styles = StyleSheet.create({
  ...typography,
  // Makes text wrap inside a row instead of overflowing it.
  text: { flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
