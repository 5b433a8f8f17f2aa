import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function SwitchRow({
  isChecked,
  disabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web reads the checked thumb's colour from activeThumbColor, which React Native's types lack.
  const thumbColors = { thumbColor: colors.paper, activeThumbColor: colors.paper };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          {...thumbColors}
          aria-label={rowProps.title}
          value={isChecked}
          disabled={disabled}
          hitSlop={spacing.md}
          trackColor={{ false: colors.textSecondary, true: colors.primary }}
          onValueChange={onChange}
        />
      }
    />
  );
}
