import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { PickerButton } from '../ui/form/PickerButton';
import { OptionSheet, type DescribedOption } from '../ui/overlay/OptionSheet';
import { Row } from '../ui/Row';

interface OptionPickerRowProps<Value> {
  label: string;
  hint?: string;
  options: DescribedOption<Value>[];
  value: Value;
  disabled: boolean;
  onChange: (value: Value) => void;
}

/** A label beside a button that opens the options. The null option looks like a placeholder. */
export function OptionPickerRow<Value extends string | number | null>({
  label,
  hint,
  options,
  value,
  disabled,
  onChange,
}: OptionPickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <Row wrap style={styles.row}>
      <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.picker}>
        <PickerButton
          label={label}
          value={value === null ? null : valueLabel}
          placeholder={valueLabel}
          disabled={disabled}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <OptionSheet
            title={label}
            subtitle={hint}
            options={options}
            value={value}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.xs },
  label: { flexGrow: 1, flexBasis: 112 },
  picker: { flexGrow: 4, flexBasis: 176 },
});
