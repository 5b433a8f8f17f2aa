import { useMemo } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { unfinishedOrderForm } from '../../database/repositories/orderFormValues';
import type { OrderFormValues } from '../../domain/forms/orderForm';

interface UnfinishedOrder {
  store: (values: OrderFormValues) => Promise<void>;
  clear: () => Promise<void>;
}

/**
 * Keeps a new order's form on the device, because the system may stop the app during a call.
 * Both functions do nothing unless `ownsStoredForm` is true.
 */
export function useUnfinishedOrder(ownsStoredForm: boolean): UnfinishedOrder {
  const { database, services } = useRuntime();

  return useMemo(() => {
    const logFailure = (error: unknown): void =>
      services.logger.logError('Writing the unfinished order failed', error);

    return {
      store: async (values) => {
        if (ownsStoredForm) await unfinishedOrderForm.write(database, values).catch(logFailure);
      },
      clear: async () => {
        if (ownsStoredForm) await unfinishedOrderForm.clear(database).catch(logFailure);
      },
    };
  }, [database, services, ownsStoredForm]);
}
