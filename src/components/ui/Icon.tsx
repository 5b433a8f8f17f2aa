import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';
import { MAX_FONT_SCALE } from './AppText';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Grows with the system font size, so that it stays level with the first line of a text. */
  allowFontScaling?: boolean;
}

/** Decorative: the enclosing control or the adjacent text supplies the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'text',
  allowFontScaling = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
});
