import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { recountStock } from '../../database/repositories/stock';
import type { PartRow } from '../../database/schema/parts';
import { recountSchema } from '../../domain/forms/partForms';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { FormSheet } from '../ui/form/FormSheet';
import { QuantityField } from '../ui/form/QuantityField';

interface RecountSheetProps {
  part: PartRow;
  onClose: () => void;
}

export function RecountSheet({ part, onClose }: RecountSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatQuantity } = useFormat();
  const { showToast } = useToast();

  const form = useForm({
    initialValues: { countedMilli: formatQuantity(Math.max(0, part.stockMilli)) },
    schema: recountSchema,
    onSubmit: async ({ countedMilli }) => {
      await recountStock(database, part.id, countedMilli);
      onClose();
      showToast(t('parts.recount.saved'));
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('parts.recount.title')}
      subtitle={t('parts.nameWithStock', {
        name: part.name,
        quantity: formatQuantity(part.stockMilli),
      })}
      onClose={onClose}
    >
      <QuantityField
        canStepToZero
        name="countedMilli"
        label={t('parts.recount.counted')}
        hint={t('parts.recount.hint')}
      />
    </FormSheet>
  );
}
