import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../../theme/tokens';

/** Runs from 0 to 1 on mount. Reanimated jumps to 1 when the system asks for reduced motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [progress]);
  return progress;
}
