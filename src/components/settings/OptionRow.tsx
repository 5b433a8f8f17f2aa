import { type ReactElement, useState } from 'react';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { type DescribedOption, OptionSheet } from '../ui/overlay/OptionSheet';

interface OptionRowProps<Value> {
  icon: IconName;
  title: string;
  options: readonly DescribedOption<Value>[];
  value: Value;
  /** A rejection is shown in a toast. */
  onChange: (value: Value) => unknown;
}

/** A setting that shows its current option and opens the others in a sheet. */
export function OptionRow<Value extends string | number | null>({
  icon,
  title,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const change = useAsyncAction(onChange);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <ListRow
        hasChevron
        icon={icon}
        title={title}
        subtitle={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          value={value}
          onChange={change.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
