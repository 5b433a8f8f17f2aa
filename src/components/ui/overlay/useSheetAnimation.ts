import { delay } from 'es-toolkit/promise/delay';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../../theme/tokens';
import { useEntranceProgress } from './useEntranceProgress';

interface SheetAnimation {
  backdropStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  animateExit: () => Promise<void>;
}

const DRAG_ACTIVATION_DISTANCE = 8;
const DRAG_DISMISSAL_DISTANCE = 80;

export function useSheetAnimation(onDragDown: () => void): SheetAnimation {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const progress = useEntranceProgress();
  const dragOffset = useSharedValue(0);

  const backdropStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: (1 - progress.get()) * height + dragOffset.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DRAG_DISMISSAL_DISTANCE) scheduleOnRN(onDragDown);
    });

  async function animateExit(): Promise<void> {
    if (isMotionReduced) return;
    progress.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    await delay(ANIMATION_DURATION_MS);
  }

  return { backdropStyle, panelStyle, dragGesture, animateExit };
}
