import { skipToken } from '@reduxjs/toolkit/query';
import { useField } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useOrderDetailsQuery } from '../../store/queries/orderDetailsQueries';
import { Field } from '../ui/form/Field';
import { PickerButton } from '../ui/form/PickerButton';
import { OrderPickerSheet } from './OrderPickerSheet';

interface OrderLinkFieldProps {
  name: string;
}

/** The form value is an order id or null. */
export function OrderLinkField({ name }: OrderLinkFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatOrderNumber } = useFormat();
  const [{ value: orderId }, , { setValue }] = useField<string | null>(name);
  const { currentData: details } = useOrderDetailsQuery(orderId ?? skipToken);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleSelect(selectedOrderId: string | null): void {
    void setValue(selectedOrderId);
    setIsPickerOpen(false);
  }

  return (
    <Field name={name} label={t('finances.expense.order')}>
      <PickerButton
        label={t('finances.expense.order')}
        icon="clipboard-text-outline"
        value={details ? `${formatOrderNumber(details.order)} · ${details.client.name}` : null}
        placeholder={t('finances.expense.noOrder')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OrderPickerSheet
          selectedOrderId={orderId}
          onSelect={handleSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
