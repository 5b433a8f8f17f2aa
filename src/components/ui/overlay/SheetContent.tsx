import { type ReactElement, type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { spacing } from '../../../theme/tokens';

interface SheetContentProps {
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** The scrolling part of a sheet. It keeps the focused input in view above the keyboard. */
export function SheetContent({
  scrollRef: outerScrollRef,
  children,
}: SheetContentProps): ReactElement {
  const ownScrollRef = useRef<ScrollView>(null);
  const scrollRef = outerScrollRef ?? ownScrollRef;
  const contentRef = useRef<View>(null);
  const viewportHeightRef = useRef(0);

  // The keyboard shrinks the scroll view after the input has focus, and iOS does not scroll for that.
  useEffect(() => {
    function centerFocusedInput(): void {
      if (!contentRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, y, _width, height) =>
          scrollRef.current?.scrollTo({
            y: Math.max(0, y - (viewportHeightRef.current - height) / 2),
          }),
      );
    }
    const subscription = Keyboard.addListener('keyboardDidShow', centerFocusedInput);
    return () => subscription.remove();
  }, [scrollRef]);

  return (
    <ScrollView
      ref={scrollRef}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
