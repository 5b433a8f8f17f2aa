import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WarrantyOrder } from '../../database/repositories/appliances';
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
  const [{ value: callbackOfOrderId }, , { setValue }] = useField<string | null>(
    'callbackOfOrderId',
  );
  if (!warrantyOrder && callbackOfOrderId === null) return null;

  const warrantyText =
    warrantyOrder?.warrantyUntil &&
    t('orderEditor.warranty.until', {
      number: formatOrderNumber(warrantyOrder),
      date: formatShortDate(warrantyOrder.warrantyUntil),
    });

  return (
    <View style={styles.container}>
      <CheckboxRow
        title={t('orderEditor.warranty.callback')}
        subtitle={warrantyText}
        isChecked={callbackOfOrderId !== null}
        onChange={(isChecked) => setValue(isChecked && warrantyOrder ? warrantyOrder.id : null)}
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
