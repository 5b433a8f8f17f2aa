import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WarrantyOrder } from '../../database/repositories/appliances';
import type { OrderFormValues } from '../../domain/forms/orderForm';
import { useFormat } from '../../hooks/useFormat';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { CheckboxRow } from '../ui/CheckboxRow';

interface WarrantyCallbackFieldProps {
  /** The earlier repair whose warranty covers the selected appliance. */
  warrantyOrder: WarrantyOrder | null;
}

export function WarrantyCallbackField({
  warrantyOrder,
}: WarrantyCallbackFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatOrderNumber, formatShortDate } = useFormat();
  const styles = useStyles();
  const { values, initialValues, setFieldValue } = useFormikContext<OrderFormValues>();

  // The order that the form was opened with stays on offer, even when its warranty has ended.
  const hasInitialAppliance =
    values.clientId === initialValues.clientId && values.applianceId === initialValues.applianceId;
  const initialOrderId = hasInitialAppliance ? initialValues.callbackOfOrderId : null;
  const originalOrderId = values.callbackOfOrderId ?? initialOrderId ?? warrantyOrder?.id;
  if (originalOrderId === undefined) return null;

  const warrantyText =
    warrantyOrder?.id === originalOrderId && warrantyOrder.warrantyUntil !== null
      ? t('orderEditor.warranty.until', {
          number: formatOrderNumber(warrantyOrder),
          date: formatShortDate(warrantyOrder.warrantyUntil),
        })
      : null;

  return (
    <View style={styles.container}>
      <CheckboxRow
        title={t('orderCard.menu.warrantyCallback')}
        subtitle={warrantyText}
        isChecked={values.callbackOfOrderId !== null}
        onChange={(isChecked) =>
          setFieldValue('callbackOfOrderId', isChecked ? originalOrderId : null)
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.successTint,
  },
}));
