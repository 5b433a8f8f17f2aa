import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRecentTap } from '../../../context/RecentTapContext';
import { size } from '../../../theme/tokens';

/**
 * An invisible view that takes the second tap of a double tap. Every primary button has the same
 * position, so that tap would otherwise press the one that replaces the first: "Start work" after
 * "Save", or the button that records the payment after "Finish job".
 */
export function DoubleTapBlocker(): ReactElement | null {
  const recentTap = useRecentTap();
  if (!recentTap) return null;
  return (
    <View
      testID="double-tap-blocker"
      collapsable={false}
      style={[styles.blocker, { left: recentTap.pageX, top: recentTap.pageY }]}
    />
  );
}

const styles = StyleSheet.create({
  blocker: {
    position: 'absolute',
    width: size.touchTarget,
    height: size.touchTarget,
    margin: -size.touchTarget / 2,
  },
});
