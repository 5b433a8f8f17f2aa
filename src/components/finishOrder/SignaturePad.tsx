import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path, Svg } from 'react-native-svg';

import { buildSignaturePath, type Signature, type Stroke } from '../../domain/signature';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

interface SignaturePadProps {
  strokes: Signature;
  onStrokeEnd: (stroke: Stroke) => void;
}

export function SignaturePad({ strokes, onStrokeEnd }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  // Several touch events can arrive between two renders, so the points are collected outside the state.
  const activeStrokeRef = useRef<Stroke>([]);
  const [activePath, setActivePath] = useState('');
  const path = buildSignaturePath(strokes) + activePath;

  function setActiveStroke(stroke: Stroke): void {
    activeStrokeRef.current = stroke;
    setActivePath(buildSignaturePath([stroke]));
  }

  /* eslint-disable react-hooks/refs -- The gesture builder stores its callbacks and calls none during render. */
  // With no minimum distance the pad claims the touch before the enclosing scroll view can.
  const drawGesture = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => setActiveStroke([{ x, y }]))
    .onUpdate(({ x, y }) => setActiveStroke([...activeStrokeRef.current, { x, y }]))
    .onFinalize(() => {
      onStrokeEnd(activeStrokeRef.current);
      setActiveStroke([]);
    });
  /* eslint-enable react-hooks/refs */

  return (
    <GestureDetector gesture={drawGesture}>
      <View
        accessible
        role="img"
        aria-label={t('finishOrder.signature.pad')}
        collapsable={false}
        style={styles.pad}
      >
        {path === '' ? (
          <View style={styles.placeholder}>
            <Icon name="draw" size={28} color="textSecondary" />
            <AppText variant="secondary" color="textSecondary" align="center">
              {t('finishOrder.signature.placeholder')}
            </AppText>
          </View>
        ) : (
          <Svg width="100%" height="100%">
            <Path
              d={path}
              fill="none"
              stroke={isDark ? colors.onPrimaryTint : colors.ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pad: {
    height: 144,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.field,
    pointerEvents: 'box-only',
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
}));
