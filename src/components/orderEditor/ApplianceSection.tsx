import { skipToken } from '@reduxjs/toolkit/query';
import { useFormikContext } from 'formik';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplianceCategory } from '../../domain/enumerations';
import type { OrderFormValues } from '../../domain/forms/orderForm';
import { selectCategory } from '../../domain/forms/orderFormEdits';
import { useClientAppliancesQuery } from '../../store/queries/clientQueries';
import { ApplianceCategoryPicker } from '../ui/ApplianceCategoryPicker';
import { Card } from '../ui/Card';
import { FaultField } from './FaultField';
import { KnownApplianceChips } from './KnownApplianceChips';
import { NameplateFields } from './NameplateFields';
import { WarrantyCallbackField } from './WarrantyCallbackField';

interface ApplianceSectionProps {
  orderId?: string;
}

export function ApplianceSection({ orderId }: ApplianceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<OrderFormValues>();
  const { currentData: appliances } = useClientAppliancesQuery(values.clientId ?? skipToken);
  const warrantyOrder =
    appliances?.find((appliance) => appliance.id === values.applianceId)?.warrantyOrder ?? null;

  const setCategory = useCallback(
    (category: ApplianceCategory) =>
      setValues((current) => selectCategory(current, category, appliances ?? [])),
    [setValues, appliances],
  );

  return (
    <Card title={t('orderEditor.applianceAndFault')}>
      {appliances && appliances.length > 0 && <KnownApplianceChips appliances={appliances} />}
      <ApplianceCategoryPicker value={values.category} onChange={setCategory} />
      <WarrantyCallbackField warrantyOrder={warrantyOrder?.id === orderId ? null : warrantyOrder} />
      <FaultField />
      <NameplateFields />
    </Card>
  );
}
