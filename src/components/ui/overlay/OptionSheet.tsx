import type { ReactElement } from 'react';

import { RadioRow } from '../RadioRow';
import { RowGroup } from '../RowGroup';
import type { Option } from '../SegmentedControl';
import { Sheet } from './Sheet';

export interface DescribedOption<Value> extends Option<Value> {
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly DescribedOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <RowGroup isPlain>
        {options.map((option) => (
          <RadioRow
            key={String(option.value)}
            title={option.label}
            subtitle={option.description}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
