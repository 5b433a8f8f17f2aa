import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import type { OrderDetails } from '../../database/repositories/orderDetails';
import { setOrderDiscount } from '../../database/repositories/orders';
import {
  createDiscountSchema,
  EDITABLE_DISCOUNT_TYPES,
  NO_DISCOUNT,
  type DiscountFormValues,
} from '../../domain/forms/discountForm';
import { calculateOrderTotals } from '../../domain/orderTotals';
import type { Discount } from '../../domain/records';
import { useForm } from '../../hooks/useForm';
import { useFormat } from '../../hooks/useFormat';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { AmountField } from '../ui/form/AmountField';
import { FormSheet } from '../ui/form/FormSheet';
import { SegmentedControl } from '../ui/SegmentedControl';

interface DiscountSheetProps {
  details: OrderDetails;
  onClose: () => void;
}

const COMMON_PERCENTAGES = ['5', '10', '15', '20'];

export function DiscountSheet({
  details: { order, lineItems, totals },
  onClose,
}: DiscountSheetProps): ReactElement {
  const { t } = useTranslation();
  const database = useDatabase();
  const { formatAmountInput, formatMoney } = useFormat();
  const { showToast } = useToast();
  const removeWithUndo = useUndoableRemoval();
  const { discountType, discountValue } = order;
  const hasDiscount = discountType !== 'none';
  const schema = createDiscountSchema(totals.subtotalMinor);

  const form = useForm<DiscountFormValues, Discount>({
    initialValues: hasDiscount
      ? { discountType, discountValue: formatAmountInput(discountValue) }
      : { discountType: 'percent', discountValue: '' },
    schema,
    onSubmit: async (discount) => {
      await setOrderDiscount(
        database,
        order.id,
        discount.discountValue === 0 ? NO_DISCOUNT : discount,
      );
      onClose();
      showToast(t('lineItems.discount.saved'));
    },
  });
  const isPercent = form.values.discountType === 'percent';
  const preview = schema.isValidSync(form.values)
    ? calculateOrderTotals({ lineItems, ...schema.cast(form.values) })
    : undefined;

  function handleRemove(): Promise<void> {
    return removeWithUndo({
      remove: () => setOrderDiscount(database, order.id, NO_DISCOUNT),
      restore: () => setOrderDiscount(database, order.id, { discountType, discountValue }),
      message: t('lineItems.discount.removed'),
      onRemoved: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={hasDiscount ? t('lineItems.discount.edit') : t('lineItems.discount.add')}
      subtitle={t('lineItems.discount.subtitle', { amount: formatMoney(totals.subtotalMinor) })}
      destructiveAction={
        hasDiscount ? { label: t('common.remove'), onPress: handleRemove } : undefined
      }
      onClose={onClose}
    >
      <SegmentedControl
        label={t('lineItems.discount.type')}
        options={EDITABLE_DISCOUNT_TYPES.map((value) => ({
          value,
          label: t(`lineItems.discount.${value}`),
        }))}
        value={form.values.discountType}
        onChange={(value) => form.setFieldValue('discountType', value)}
      />
      <AmountField
        isLarge
        name="discountValue"
        label={t('lineItems.discount.title')}
        unit={isPercent ? '%' : undefined}
        hint={
          preview && t('lineItems.discount.preview', { amount: formatMoney(preview.totalMinor) })
        }
      />
      {isPercent && (
        <ChipRow wrap>
          {COMMON_PERCENTAGES.map((percentage) => (
            <Chip
              key={percentage}
              label={`${percentage}%`}
              isSelected={form.values.discountValue === percentage}
              onPress={() => form.setFieldValue('discountValue', percentage)}
            />
          ))}
        </ChipRow>
      )}
    </FormSheet>
  );
}
