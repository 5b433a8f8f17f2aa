import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, PixelRatio, StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { size, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  /** An amount or another short figure at the end of the row. */
  value?: string | null;
  valueColor?: ColorName;
  trailing?: ReactNode;
  /** Points down or up when `aria-expanded` is set. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A longer title takes a whole line, so that a value does not squeeze it into a column. */
const MAX_INLINE_TITLE_LENGTH = 36;

function getChevronIcon(isExpanded: boolean | undefined): IconName {
  if (isExpanded === undefined) return 'chevron-right';
  return isExpanded ? 'chevron-up' : 'chevron-down';
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  value,
  valueColor,
  trailing,
  hasChevron = false,
  onPress,
  ...controlProps
}: ListRowProps): ReactElement {
  const hasTitleLine = Boolean(value || trailing) && title.length > MAX_INLINE_TITLE_LENGTH;
  const titleText = (
    <AppText variant="bodyStrong" color={titleColor} style={styles.title}>
      {title}
    </AppText>
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={titleColor ?? 'textSecondary'} />}
      {leading}
      <View style={styles.body}>
        {hasTitleLine && titleText}
        <View style={styles.texts}>
          {!hasTitleLine && titleText}
          {subtitle ? (
            <AppText variant="secondary" color="textSecondary" numberOfLines={subtitleLineCount}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="bodyStrong" color={valueColor}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {hasChevron && (
        <Icon
          name={getChevronIcon(controlProps['aria-expanded'])}
          size={22}
          color="textSecondary"
        />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...controlProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

/** A value that would leave the title less than this width wraps under it. */
const MIN_TITLE_WIDTH = 112 * PixelRatio.getFontScale();

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { width: '100%' },
  // No flexShrink: Yoga ignores the flexBasis of a sole flexible child that grows and shrinks.
  texts: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH },
});
