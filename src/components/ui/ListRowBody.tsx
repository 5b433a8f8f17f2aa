import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';

import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';

export interface ListRowBodyProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleLineCount?: number;
  /** An amount or another short figure at the end of the row. */
  value?: string | null;
  valueColor?: ColorName;
  /** Shown at the end of the row, under `value`. */
  pill?: ReactNode;
}

/** A longer title takes a whole line, so that a value does not squeeze it into a column. */
const MAX_INLINE_TITLE_LENGTH = 36;
/** In a narrower window the texts have no room beside a column for the value and the pill. */
const MIN_COLUMN_LAYOUT_WIDTH = 360;
/** A value or a pill that would leave the text less than this width wraps under it. */
const MIN_TEXT_WIDTH = 112 * PixelRatio.getFontScale();

export function ListRowBody({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  value,
  valueColor,
  pill,
}: ListRowBodyProps): ReactElement {
  const isNarrow = useScaledWindowWidth() < MIN_COLUMN_LAYOUT_WIDTH;
  const hasFigures = Boolean(value || pill);
  const hasTitleLine = hasFigures && title.length > MAX_INLINE_TITLE_LENGTH;

  const titleText = (
    <AppText variant="bodyStrong" color={titleColor} style={styles.title}>
      {title}
    </AppText>
  );
  const subtitleText = subtitle ? (
    <AppText variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
      {subtitle}
    </AppText>
  ) : null;
  const valueText = value ? (
    <AppText variant="bodyStrong" color={valueColor}>
      {value}
    </AppText>
  ) : null;

  if (isNarrow && hasFigures && subtitleText && !hasTitleLine) {
    return (
      <View style={styles.body}>
        <View style={[styles.line, styles.firstLine]}>
          <View style={styles.texts}>{titleText}</View>
          {valueText}
        </View>
        <View style={styles.line}>
          <View style={styles.texts}>{subtitleText}</View>
          {pill}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.body, styles.line]}>
      {hasTitleLine && titleText}
      <View style={styles.texts}>
        {!hasTitleLine && titleText}
        {subtitleText}
      </View>
      {valueText ? (
        <View style={styles.figures}>
          {valueText}
          {pill}
        </View>
      ) : (
        pill
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, rowGap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  firstLine: { alignItems: 'flex-start' },
  title: { width: '100%' },
  // No flexShrink: Yoga ignores the flexBasis of a sole flexible child that grows and shrinks.
  texts: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  figures: { maxWidth: '100%', alignItems: 'flex-end', gap: spacing.xxs, marginLeft: 'auto' },
});
