import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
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
import { useSheetAnimation } from './useSheetAnimation';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Asks before the user dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  /** Buttons pinned under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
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
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const { backdropStyle, panelStyle, dragGesture, animateExit } = useSheetAnimation(requestClose);

  async function requestClose(): Promise<void> {
    if (hasUnsavedChanges && !(await confirmDiscard())) return;
    await animateExit();
    onClose();
  }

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
          <ScrollView
            ref={scrollRef}
            bounces={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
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
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
