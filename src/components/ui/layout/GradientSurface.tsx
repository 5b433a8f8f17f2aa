import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Theme } from '../../../theme/theme';
import { useTheme } from '../../../theme/useTheme';

interface GradientSurfaceProps {
  gradient: keyof Theme['gradients'];
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A gradient under the status bar, which it turns light while its screen is focused. */
export function GradientSurface({ gradient, style, children }: GradientSurfaceProps): ReactElement {
  const { gradients } = useTheme();
  const isFocused = useIsFocused();
  return (
    <LinearGradient
      colors={gradients[gradient]}
      start={{ x: 0.35, y: 0 }}
      end={{ x: 0.65, y: 1 }}
      style={style}
    >
      {isFocused && <StatusBar style="light" />}
      {children}
    </LinearGradient>
  );
}
