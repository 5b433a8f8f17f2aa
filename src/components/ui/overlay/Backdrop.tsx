import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../../theme/useTheme';

interface BackdropProps {
  onPress: () => void;
}

/** Hidden from screen readers, which use the overlay's own Close or Cancel button. */
export function Backdrop({ onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      accessible={false}
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
    />
  );
}
