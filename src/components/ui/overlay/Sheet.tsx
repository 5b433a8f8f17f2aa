import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useConfirmDiscard } from '../../../hooks/useConfirmDiscard';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { KeyboardSpacer } from '../layout/KeyboardSpacer';
import { Row } from '../Row';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';
import { OverlayHost } from './OverlayHost';
import { SheetContent } from './SheetContent';
import { useSheetAnimation } from './useSheetAnimation';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  /** Buttons pinned under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  hasUnsavedChanges = false,
  footer,
  scrollRef,
  onClose,
  children,
}: SheetProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isScreenFocused = useIsFocused();
  const confirmDiscard = useConfirmDiscard();
  const { backdropStyle, panelStyle, dragGesture, animateExit } = useSheetAnimation(requestClose);

  async function requestClose(): Promise<void> {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;
    await animateExit();
    onClose();
  }

  // A tapped reminder can cover the sheet's screen. Android then hides the modal, and would hide
  // the toasts and dialogs of the new screen inside it.
  if (Platform.OS === 'android' && !isScreenFocused) return null;

  return (
    <ModalLayer label={title} onRequestClose={requestClose}>
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Backdrop onPress={requestClose} />
      </Animated.View>
      <View style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}>
        <Animated.View onAccessibilityEscape={requestClose} style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row style={styles.titleBar}>
                <View style={styles.titles}>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="secondary" color="textSecondary">
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
              </Row>
            </View>
          </GestureDetector>
          <SheetContent scrollRef={scrollRef} footer={footer}>
            {children}
          </SheetContent>
          <KeyboardSpacer />
        </Animated.View>
      </View>
      <OverlayHost />
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  titleBar: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.sm },
}));
