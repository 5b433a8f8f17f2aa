import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCIES } from '../../domain/currencies';
import { SelectField } from '../ui/form/SelectField';

interface CurrencyFieldProps {
  name: string;
  hint?: string;
}

export function CurrencyField({ name, hint }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  const options = CURRENCIES.map((currency) => ({
    value: currency,
    label: `${currency} · ${t(`account.currencies.${currency}`)}`,
  }));
  return (
    <SelectField name={name} label={t('account.fields.currency')} hint={hint} options={options} />
  );
}
