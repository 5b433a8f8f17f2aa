import { useMemo, useRef } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { unfinishedOrderForm } from '../../database/repositories/orderFormValues';
import type { OrderFormValues } from '../../domain/forms/orderForm';

interface UnfinishedOrder {
  store: (values: OrderFormValues) => Promise<void>;
  clear: () => Promise<void>;
}

/** Keeps a new order's form on the device, because the system may stop the app during a call. */
export function useUnfinishedOrder(isRestored: boolean): UnfinishedOrder {
  const { database, services } = useRuntime();
  // An editor that was prefilled and never changed must not clear another order's stored form.
  const ownsStoredFormRef = useRef(isRestored);

  return useMemo(() => {
    const logFailure = (error: unknown): void =>
      services.logger.logError('Writing the unfinished order failed', error);
    return {
      store: async (values) => {
        ownsStoredFormRef.current = true;
        await unfinishedOrderForm.write(database, values).catch(logFailure);
      },
      clear: async () => {
        if (ownsStoredFormRef.current) await unfinishedOrderForm.clear(database).catch(logFailure);
      },
    };
  }, [database, services]);
}
