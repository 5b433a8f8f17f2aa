import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMMON_FAULTS } from '../../domain/commonFaults';
import type { OrderFormValues } from '../../domain/forms/orderForm';
import { appendFault } from '../../domain/forms/orderFormEdits';
import { foldText } from '../../domain/text';
import { size } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { TextField } from '../ui/form/TextField';

export function FaultField(): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<OrderFormValues>();
  const suggestions = COMMON_FAULTS[values.category ?? 'other']
    .map((key) => t(`orderEditor.faults.${key}`))
    .filter((phrase) => !foldText(values.fault).includes(foldText(phrase)));

  return (
    <>
      <TextField
        name="fault"
        label={t('orderEditor.fault.label')}
        placeholder={t('orderEditor.fault.placeholder')}
        multiline
        style={styles.input}
      />
      <ChipRow key={values.category}>
        {suggestions.map((phrase) => (
          <Chip
            key={phrase}
            label={phrase}
            onPress={() => setFieldValue('fault', appendFault(values.fault, phrase))}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: size.touchTarget },
});
