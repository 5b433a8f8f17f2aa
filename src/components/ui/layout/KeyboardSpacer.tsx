import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** As tall as the keyboard, or as the home bar while the keyboard is closed. */
export function KeyboardSpacer(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library reports the height as a negative translation.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const style = useAnimatedStyle(() => ({ height: Math.max(bottom, -keyboardOffset.value) }));
  return <Animated.View style={style} />;
}
