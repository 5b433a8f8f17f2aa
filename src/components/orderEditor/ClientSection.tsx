import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { OrderFormValues } from '../../domain/forms/orderForm';
import { usePickClient } from '../../hooks/orderEditor/usePickClient';
import { useFieldError } from '../ui/form/Field';
import { ClientSearchCard } from './ClientSearchCard';
import { NewClientCard } from './NewClientCard';
import { SelectedClientCard } from './SelectedClientCard';

export function ClientSection(): ReactElement {
  const { values, setValues, setFieldValue } = useFormikContext<OrderFormValues>();
  const error = useFieldError('clientId');
  const pickClient = usePickClient();

  if (values.clientId !== null)
    return <SelectedClientCard clientId={values.clientId} setValues={setValues} />;
  if (values.newClient !== null)
    return (
      <NewClientCard
        newClient={values.newClient}
        setFieldValue={setFieldValue}
        onPick={pickClient}
      />
    );
  return (
    <ClientSearchCard
      searchText={values.clientSearch}
      isInvalid={error !== undefined}
      setValues={setValues}
      setFieldValue={setFieldValue}
      onPick={pickClient}
    />
  );
}
