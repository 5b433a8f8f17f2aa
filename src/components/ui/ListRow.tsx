import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { size, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { ListRowBody, type ListRowBodyProps } from './ListRowBody';
import { Touchable } from './Touchable';

type ControlProps = Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
>;

interface ListRowProps extends ListRowBodyProps, ControlProps {
  icon?: IconName;
  leading?: ReactNode;
  /** An icon or an icon button at the end of the row. */
  trailing?: ReactNode;
  /** Points down or up when `aria-expanded` is set. */
  hasChevron?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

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
  pill,
  trailing,
  hasChevron = false,
  onPress,
  ...controlProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={titleColor ?? 'textSecondary'} />}
      {leading}
      <ListRowBody
        title={title}
        titleColor={titleColor}
        subtitle={subtitle}
        subtitleLineCount={subtitleLineCount}
        value={value}
        valueColor={valueColor}
        pill={pill}
      />
      {trailing}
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

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
