import type { ReactElement } from 'react';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { useScrollIntoChipRow } from './ChipRow';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface OptionTileProps {
  icon: IconName;
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionTile({ icon, label, isSelected, onPress }: OptionTileProps): ReactElement {
  const styles = useStyles();
  const handleLayout = useScrollIntoChipRow(isSelected);
  const color = isSelected ? 'onPrimaryTint' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onLayout={handleLayout}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Icon name={icon} size={26} color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    minWidth: 70,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
}));
