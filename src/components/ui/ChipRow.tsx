import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import { type LayoutChangeEvent, type LayoutRectangle, ScrollView, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { size, spacing } from '../../theme/tokens';
import { Row } from './Row';

interface ChipRowProps {
  /** Wraps onto further lines instead of scrolling horizontally. */
  wrap?: boolean;
  children: ReactNode;
}

export const CHIP_HIT_SLOP = (size.touchTarget - size.chip) / 2;

const CenterChipContext = createContext<((layout: LayoutRectangle) => void) | null>(null);

/** Scrolls edge to edge inside a parent with the standard horizontal padding. */
export function ChipRow({ wrap = false, children }: ChipRowProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState(0);
  const isMotionReduced = useReducedMotion();

  const centerChip = useCallback(
    ({ x, width }: LayoutRectangle) => {
      if (rowWidth === 0) return;
      scrollRef.current?.scrollTo({
        x: Math.max(0, x - Math.max(spacing.lg, (rowWidth - width) / 2)),
        animated: !isMotionReduced,
      });
    },
    [rowWidth, isMotionReduced],
  );

  if (wrap)
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      <CenterChipContext value={centerChip}>{children}</CenterChipContext>
    </ScrollView>
  );
}

/** Keeps a selected child of `ChipRow` in view. Returns the child's `onLayout` handler. */
export function useScrollIntoChipRow(isSelected: boolean): (event: LayoutChangeEvent) => void {
  const centerChip = useContext(CenterChipContext);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);

  useEffect(() => {
    if (isSelected && layout) centerChip?.(layout);
  }, [isSelected, layout, centerChip]);

  return (event) => setLayout(event.nativeEvent.layout);
}

const styles = StyleSheet.create({
  wrapped: { columnGap: 6 },
  // A scroll view clips its children's hitSlop, so it is padded by the same amount.
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -CHIP_HIT_SLOP,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: CHIP_HIT_SLOP },
});
