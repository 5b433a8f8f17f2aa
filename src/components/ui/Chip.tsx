import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorPair, type Tone, TONE_COLORS } from '../../theme/colors';
import { radius, size, spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { AppText } from './AppText';
import { CHIP_HIT_SLOP, useScrollIntoChipRow } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** A count or a short remark after the label. */
  detail?: string | number;
  icon?: IconName;
  /** Shows only the icon; `label` stays the accessible name. */
  isLabelHidden?: boolean;
  /** When defined, the chip has the radio role; otherwise it is a button. */
  isSelected?: boolean;
  tone?: Tone;
  disabled?: boolean;
  onPress: () => void;
}

const DEFAULT_COLORS: ColorPair = { foreground: 'text', background: 'field' };
const SELECTED_COLORS: ColorPair = { foreground: 'onPrimary', background: 'primary' };

export function Chip({
  label,
  detail,
  icon,
  isLabelHidden = false,
  isSelected,
  tone,
  disabled,
  onPress,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const handleLayout = useScrollIntoChipRow(isSelected === true);
  const unselectedColors = tone ? TONE_COLORS[tone] : DEFAULT_COLORS;
  const { foreground, background } = isSelected ? SELECTED_COLORS : unselectedColors;

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={detail === undefined ? label : `${label} ${detail}`}
      disabled={disabled}
      hitSlop={{ top: CHIP_HIT_SLOP, bottom: CHIP_HIT_SLOP }}
      onLayout={handleLayout}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors[background] }]}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      {!isLabelHidden && (
        <AppText variant="secondaryStrong" color={foreground}>
          {label}
        </AppText>
      )}
      {detail !== undefined && (
        <AppText variant="caption" color={foreground}>
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.chip,
    minWidth: size.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
});
