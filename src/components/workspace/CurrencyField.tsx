import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../domain/currencies';
import { SelectField } from '../ui/form/SelectField';

/** Edits the form value `currency`. */
export function CurrencyField(): ReactElement {
  const { t } = useTranslation();
  const options = CURRENCIES.map((currency) => ({
    value: currency,
    label: `${currency} · ${t(`account.currencies.${currency}`)}`,
  }));
  return <SelectField name="currency" label={t('account.fields.currency')} options={options} />;
}
