import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { CheckboxRow } from '../ui/CheckboxRow';

interface RecordExpenseFieldProps {
  /** The cost of the purchase. The field is hidden while it is null or zero. */
  amountMinor: number | null;
}

/** Edits the form value `shouldRecordExpense`. */
export function RecordExpenseField({ amountMinor }: RecordExpenseFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const [{ value }, , { setValue }] = useField<boolean>('shouldRecordExpense');
  if (amountMinor === null || amountMinor === 0) return null;
  return (
    <CheckboxRow
      title={t('parts.recordExpense', { amount: formatMoney(amountMinor) })}
      isChecked={value}
      onChange={setValue}
    />
  );
}
