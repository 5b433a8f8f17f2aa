import { type ReactElement, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface ZoomableImageProps {
  uri: string;
  label: string;
  /** Called for a horizontal swipe while not zoomed: 1 towards the next image, -1 the previous. */
  onSwipe: (step: number) => void;
}

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps): ReactElement {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isSwiping = useSharedValue(false);

  const pinchGesture = Gesture.Pinch().onChange(({ scaleChange }) => {
    isSwiping.set(false);
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });

  const panGesture = Gesture.Pan()
    .onStart(() => isSwiping.set(scale.get() === 1))
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (!isSwiping.get()) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      if (isSwiping.get() && Math.abs(translationX) > MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    })
    .onFinalize(() => {
      const overflow = (scale.get() - 1) / 2;
      offsetX.set(withTiming(clamp(offsetX.get(), -overflow * width, overflow * width)));
      offsetY.set(withTiming(clamp(offsetY.get(), -overflow * height, overflow * height)));
    });

  const doubleTapGesture = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
      offsetX.set(0);
      offsetY.set(0);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector
      gesture={Gesture.Race(doubleTapGesture, Gesture.Simultaneous(pinchGesture, panGesture))}
    >
      <View
        collapsable={false}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="none"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
