import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { type TapPosition, useRecordTap } from '../../context/RecentTapContext';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  onPress: () => void;
  /** Accepts both taps of a double tap, as a stepper must. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the button role and the app's pressed and disabled states. */
export function Touchable({
  onPress,
  isRepeatable = false,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const recordTap = useRecordTap();
  // Stays null for a screen reader's activation, which has no touch.
  const tapPositionRef = useRef<TapPosition | null>(null);

  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onPressIn={({ nativeEvent: { pageX, pageY } }) => {
        tapPositionRef.current = { pageX, pageY };
      }}
      // The event is withheld so that it never fills a handler's optional parameter.
      onPress={() => {
        if (tapPositionRef.current && !isRepeatable) recordTap(tapPositionRef.current);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
