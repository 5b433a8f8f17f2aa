import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/tokens';

interface SheetContentProps {
  scrollRef?: RefObject<ScrollView | null>;
  footer?: ReactNode;
  children: ReactNode;
}

/** The scrolling part of a sheet, and its footer. It keeps the focused input in view above the keyboard. */
export function SheetContent({
  scrollRef: outerScrollRef,
  footer,
  children,
}: SheetContentProps): ReactElement {
  const styles = useStyles();
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = outerScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = viewportHeight > 0 && contentHeight - viewportHeight > spacing.sm;

  // The keyboard shrinks the scroll view after the input has focus, and iOS does not scroll for that.
  useEffect(() => {
    function centerFocusedInput(): void {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - (viewportHeight - height) / 2),
          }),
      );
    }
    const subscription = Keyboard.addListener('keyboardDidShow', centerFocusedInput);
    return () => subscription.remove();
  }, [scrollRef, viewportHeight]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, !footer && styles.withoutFooter]}
        >
          {children}
        </View>
      </ScrollView>
      {footer ? (
        <View style={[styles.footer, isOverflowing && styles.dividedFooter]}>{footer}</View>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  withoutFooter: { paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
  },
  dividedFooter: { borderTopColor: colors.border },
}));
