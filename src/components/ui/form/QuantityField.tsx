import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MILLI_PER_UNIT, parseQuantity } from '../../../domain/quantity';
import { useFormat } from '../../../hooks/useFormat';
import { fontFamily } from '../../../theme/typography';
import { IconButton } from '../IconButton';
import { type ConnectedProps, connectField } from './connectField';
import { TextField, type TextFieldProps } from './TextField';

interface QuantityFieldProps extends TextFieldProps, ConnectedProps<string> {
  canStepToZero?: boolean;
}

/** The form value is the text as typed. */
export const QuantityField = connectField(function QuantityField({
  canStepToZero = false,
  field: { value, setValue },
  ...fieldProps
}: QuantityFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const qtyMilli = parseQuantity(value) ?? 0;
  const canDecrease = canStepToZero ? qtyMilli >= MILLI_PER_UNIT : qtyMilli > MILLI_PER_UNIT;

  function addUnits(unitCount: number): void {
    void setValue(formatQuantity(qtyMilli + unitCount * MILLI_PER_UNIT));
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      style={styles.input}
      leading={
        <IconButton
          icon="minus"
          color="textSecondary"
          label={t('common.decrease')}
          disabled={!canDecrease}
          onPress={() => addUnits(-1)}
        />
      }
      trailing={
        <IconButton
          icon="plus"
          color="textSecondary"
          label={t('common.increase')}
          onPress={() => addUnits(1)}
        />
      }
      {...fieldProps}
    />
  );
});

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, fontFamily: fontFamily.semiBold, textAlign: 'center' },
});
