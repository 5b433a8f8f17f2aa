import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { OrderFormValues } from '../../domain/forms/orderForm';
import { ClientSearchCard } from './ClientSearchCard';
import { NewClientCard } from './NewClientCard';
import { SelectedClientCard } from './SelectedClientCard';

export function ClientSection(): ReactElement {
  const { values } = useFormikContext<OrderFormValues>();
  if (values.clientId !== null) return <SelectedClientCard clientId={values.clientId} />;
  if (values.newClient !== null) return <NewClientCard newClient={values.newClient} />;
  return <ClientSearchCard />;
}
