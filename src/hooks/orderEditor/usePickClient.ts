import { useFormikContext } from 'formik';

import { useDatabase } from '../../context/RuntimeContext';
import { matchClientAppliance } from '../../database/repositories/orderFormValues';
import type { OrderFormValues } from '../../domain/forms/orderForm';
import { type KnownClient, selectClient } from '../../domain/forms/orderFormEdits';
import { useAsyncAction } from '../useAsyncAction';
import { useStableCallback } from '../useStableCallback';

export function usePickClient(): (client: KnownClient) => Promise<void> {
  const database = useDatabase();
  const { values, setValues } = useFormikContext<OrderFormValues>();
  const { run } = useAsyncAction(async (client: KnownClient) => {
    await setValues(await matchClientAppliance(database, selectClient(values, client)));
  });
  return useStableCallback(run);
}
