import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastContent } from '../../../context/ToastContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, size, spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { FLOATING_BUTTON_INSET } from '../FloatingButton';
import { Icon } from '../Icon';
import { LinkButton } from '../LinkButton';
import { Row } from '../Row';
import { useEntranceProgress } from './useEntranceProgress';

interface ToastProps {
  toast: ToastContent;
  position: 'top' | 'bottom';
}

const BOTTOM_OFFSET = size.tabBar + FLOATING_BUTTON_INSET;

/** Only its button takes touches, so a toast never blocks the screen under it. */
export function Toast({ toast, position }: ToastProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  // After a failed save the user edits the form, which a toast above the keyboard would cover.
  const isAtTop = position === 'top' || toast.isError;
  const tabBarHeight = insets.bottom + size.tabBar;
  const animatedStyle = useAnimatedStyle(() => {
    const keyboardShift = isAtTop ? 0 : Math.min(0, keyboardOffset.value + tabBarHeight);
    return { transform: [{ translateY: keyboardShift + (1 - progress.get()) * spacing.lg }] };
  });
  const offset = isAtTop
    ? { top: insets.top + spacing.md }
    : { bottom: insets.bottom + BOTTOM_OFFSET };

  return (
    <Animated.View style={[styles.container, offset, animatedStyle]}>
      <View role={toast.isError ? 'alert' : 'status'} style={styles.toast}>
        <Row style={styles.message}>
          <Icon
            name={toast.isError ? 'alert-circle' : 'check-circle'}
            size={20}
            color={toast.isError ? 'inverseDanger' : 'inversePrimary'}
          />
          <AppText variant="secondaryStrong" color="onInverseSurface">
            {toast.message}
          </AppText>
        </Row>
        {toast.onUndo && (
          <View>
            <LinkButton label={t('common.undo')} onPress={toast.onUndo} color="inversePrimary" />
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, pointerEvents: 'none' },
}));
