import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COMMON_FAULTS } from '../../domain/commonFaults';
import type { ApplianceCategory } from '../../domain/enumerations';
import { appendFault } from '../../domain/forms/orderFormEdits';
import { foldText } from '../../domain/text';
import { useStableCallback } from '../../hooks/useStableCallback';
import { size } from '../../theme/tokens';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { type ConnectedProps, connectField } from '../ui/form/connectField';
import { TextField } from '../ui/form/TextField';
import { memoByValue } from '../ui/memoByValue';

interface FaultFieldProps extends ConnectedProps<string> {
  category: ApplianceCategory | null;
}

interface FaultChipsProps {
  phrases: string[];
  onSelect: (phrase: string) => void;
}

export const FaultField = connectField(function FaultField({
  name,
  category,
  field,
}: FaultFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value: fault, setValue: setFault } = field;
  const suggestions = COMMON_FAULTS[category ?? 'other']
    .map((key) => t(`orderEditor.faults.${key}`))
    .filter((phrase) => !foldText(fault).includes(foldText(phrase)));
  const appendPhrase = useStableCallback((phrase: string) => setFault(appendFault(fault, phrase)));

  return (
    <>
      <TextField
        name={name}
        label={t('orderEditor.fault.label')}
        placeholder={t('orderEditor.fault.placeholder')}
        multiline
        style={styles.input}
      />
      <FaultChips key={category} phrases={suggestions} onSelect={appendPhrase} />
    </>
  );
});

const FaultChips = memoByValue(function FaultChips({
  phrases,
  onSelect,
}: FaultChipsProps): ReactElement {
  return (
    <ChipRow>
      {phrases.map((phrase) => (
        <Chip key={phrase} label={phrase} onPress={() => onSelect(phrase)} />
      ))}
    </ChipRow>
  );
});

const styles = StyleSheet.create({
  input: { minHeight: size.touchTarget },
});
