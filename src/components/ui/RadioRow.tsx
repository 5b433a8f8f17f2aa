import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface RadioRowProps {
  title: string;
  subtitle?: string | null;
  value?: string;
  isSelected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  const indicator = isSelected ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" color="textSecondary" />
  );
  return <ListRow {...rowProps} role="radio" aria-checked={isSelected} leading={indicator} />;
}
