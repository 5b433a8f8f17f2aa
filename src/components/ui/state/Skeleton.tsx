import { range } from 'es-toolkit/math/range';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { Card } from '../Card';
import { Row } from '../Row';

interface SkeletonProps {
  rowCount?: number;
  /** Omits the outer padding, for a parent that has its own. */
  isInline?: boolean;
}

/** A read that finishes sooner shows no skeleton at all. */
const APPEARANCE_DELAY_MS = 200;

export function Skeleton({ rowCount = 4, isInline = false }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withDelay(APPEARANCE_DELAY_MS, withTiming(1), ReduceMotion.Never));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, !isInline && styles.padded, fadeStyle]}
    >
      {range(rowCount).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </View>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  padded: { padding: spacing.lg },
  tile: {
    width: 44,
    height: 44,
    borderRadius: radius.control,
    backgroundColor: colors.neutralTint,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: {
    width: '85%',
    height: 12,
    borderRadius: radius.small,
    backgroundColor: colors.neutralTint,
  },
  shortLine: { width: '50%' },
}));
