import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { updateRecord } from '../../database/recordWrites';
import { upsertPriceListItem } from '../../database/repositories/priceList';
import { getChangedFields } from '../../domain/changedFields';
import { APPLIANCE_CATEGORIES, type ApplianceCategory } from '../../domain/enumerations';
import { priceListItemSchema } from '../../domain/forms/priceListItemForm';
import type { PriceListItem } from '../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { AmountField } from '../ui/form/AmountField';
import { FormSheet } from '../ui/form/FormSheet';
import { SelectField } from '../ui/form/SelectField';
import { TextField } from '../ui/form/TextField';

interface PriceListItemSheetProps {
  /** The item to edit. Without it the sheet adds one. */
  item?: PriceListItem;
  initialCategory: ApplianceCategory | null;
  onClose: () => void;
}

export function PriceListItemSheet({
  item,
  initialCategory,
  onClose,
}: PriceListItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatAmountInput } = useFormat();
  const { showToast } = useToast();
  const deleteItem = useRecordDeletion('priceListItems', {
    message: t('priceList.deleted'),
    onDeleted: onClose,
  });

  const form = useForm({
    initialValues: {
      name: item?.name ?? '',
      category: initialCategory,
      priceMinor: item ? formatAmountInput(item.priceMinor) : '',
    },
    schema: priceListItemSchema,
    onSubmit: async (fields) => {
      if (item) {
        await updateRecord(database, 'priceListItems', item.id, getChangedFields(item, fields));
      } else {
        await upsertPriceListItem(database, fields);
      }
      onClose();
      showToast(t('priceList.saved'));
    },
  });

  const categoryOptions = [null, ...APPLIANCE_CATEGORIES].map((value) => ({
    value,
    label: value ? t(`labels.applianceCategory.${value}`) : t('priceList.anyCategory'),
  }));

  return (
    <FormSheet
      form={form}
      title={item ? t('priceList.edit') : t('priceList.new')}
      destructiveAction={item && { label: t('common.delete'), onPress: () => deleteItem(item.id) }}
      onClose={onClose}
    >
      <TextField
        name="name"
        label={t('labels.field.name')}
        placeholder={t('priceList.namePlaceholder')}
      />
      <SelectField name="category" label={t('labels.field.appliance')} options={categoryOptions} />
      <AmountField name="priceMinor" label={t('lineItems.price')} />
    </FormSheet>
  );
}
