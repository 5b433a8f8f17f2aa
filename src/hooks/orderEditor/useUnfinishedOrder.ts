import { useMemo } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import {
  deleteUnfinishedOrder,
  storeUnfinishedOrder,
} from '../../database/repositories/unfinishedOrders';
import type { OrderFormValues } from '../../domain/forms/orderForm';

interface UnfinishedOrderControls {
  store: (values: OrderFormValues) => Promise<void>;
  clear: () => Promise<void>;
}

/**
 * Keeps a new order's form on the device, because the system may stop the app during a call.
 * Both functions do nothing when `formId` is null.
 */
export function useUnfinishedOrder(formId: string | null): UnfinishedOrderControls {
  const { database, services } = useRuntime();

  return useMemo(() => {
    const logFailure = (error: unknown): void =>
      services.logger.logError('Writing the unfinished order failed', error);

    return {
      store: async (values) => {
        if (formId) await storeUnfinishedOrder(database, formId, values).catch(logFailure);
      },
      clear: async () => {
        if (formId) await deleteUnfinishedOrder(database, formId).catch(logFailure);
      },
    };
  }, [database, services, formId]);
}
