import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { FormikContextType } from 'formik';
import { useEffect, useMemo, useState } from 'react';

import { useDatabase } from '../../context/RuntimeContext';
import {
  applyOrderDraft,
  type InitialOrderForm,
} from '../../database/repositories/orderFormValues';
import {
  createOrderFromForm,
  updateOrderFromForm,
} from '../../database/repositories/orderFormWrites';
import {
  createOrderSchema,
  type OrderFormOutput,
  type OrderFormValues,
} from '../../domain/forms/orderForm';
import type { OrderDraft } from '../../domain/orderDraft';
import { useWorkspace } from '../account/useWorkspace';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirmDiscard } from '../useConfirmDiscard';
import { useForm } from '../useForm';
import { useUnfinishedOrder } from './useUnfinishedOrder';

export interface OrderFormOptions {
  /** The order to edit. */
  orderId?: string;
  initialForm: InitialOrderForm;
  onSaved: (orderId: string) => void;
}

interface OrderFormControls {
  form: FormikContextType<OrderFormValues>;
  hasUnsavedChanges: boolean;
  isRestored: boolean;
  resetForm: () => Promise<void>;
  discardForm: () => Promise<void>;
  applyDraft: (draft: OrderDraft) => Promise<void>;
}

export function useOrderForm({
  orderId,
  initialForm,
  onSaved,
}: OrderFormOptions): OrderFormControls {
  const database = useDatabase();
  const { country } = useWorkspace();
  const confirmDiscard = useConfirmDiscard();
  const schema = useMemo(() => createOrderSchema(country), [country]);
  const [isRestored, setIsRestored] = useState(initialForm.restoredValues !== null);
  const unfinishedOrder = useUnfinishedOrder(initialForm.formId);

  async function saveOrder(output: OrderFormOutput): Promise<string> {
    if (orderId) {
      await updateOrderFromForm(database, orderId, schema.cast(initialForm.values), output);
      return orderId;
    }
    const newOrderId = await createOrderFromForm(database, output);
    await unfinishedOrder.clear();
    return newOrderId;
  }

  const form = useForm({
    initialValues: initialForm.restoredValues ?? initialForm.values,
    schema,
    onSubmit: async (output) => onSaved(await saveOrder(output)),
  });
  const { values } = form;
  const hasUnsavedChanges = !isEqual(values, initialForm.values);

  useEffect(() => {
    void (hasUnsavedChanges ? unfinishedOrder.store(values) : unfinishedOrder.clear());
  }, [hasUnsavedChanges, unfinishedOrder, values]);

  async function resetForm(): Promise<void> {
    if (!(await confirmDiscard())) return;
    form.resetForm({ values: initialForm.values });
    setIsRestored(false);
  }

  const { run: applyDraft } = useAsyncAction(async (draft: OrderDraft) => {
    await form.setValues(await applyOrderDraft(database, values, draft));
  });

  return {
    form,
    hasUnsavedChanges,
    isRestored,
    resetForm,
    discardForm: unfinishedOrder.clear,
    applyDraft,
  };
}
