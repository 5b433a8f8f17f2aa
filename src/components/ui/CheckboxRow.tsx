import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface CheckboxRowProps {
  title: string;
  subtitle?: string | null;
  isChecked: boolean;
  disabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({ isChecked, onChange, ...rowProps }: CheckboxRowProps): ReactElement {
  const indicator = isChecked ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" color="textSecondary" />
  );
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      leading={indicator}
      onPress={() => onChange(!isChecked)}
    />
  );
}
