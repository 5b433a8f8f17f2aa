import { skipToken } from '@reduxjs/toolkit/query';
import { memo, type ReactElement } from 'react';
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
import type { SetValues } from './orderFormSetters';
import { WarrantyCallbackField } from './WarrantyCallbackField';

interface ApplianceSectionProps extends Pick<
  OrderFormValues,
  'clientId' | 'applianceId' | 'category'
> {
  orderId?: string;
  setValues: SetValues;
}

export const ApplianceSection = memo(function ApplianceSection({
  orderId,
  clientId,
  applianceId,
  category,
  setValues,
}: ApplianceSectionProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: appliances } = useClientAppliancesQuery(clientId ?? skipToken);
  const warrantyOrder =
    appliances?.find((appliance) => appliance.id === applianceId)?.warrantyOrder ?? null;

  function setCategory(nextCategory: ApplianceCategory): void {
    void setValues((values) => selectCategory(values, nextCategory, appliances ?? []));
  }

  return (
    <Card title={t('orderEditor.applianceAndFault')}>
      {appliances && appliances.length > 0 && (
        <KnownApplianceChips
          appliances={appliances}
          selectedId={applianceId}
          setValues={setValues}
        />
      )}
      <ApplianceCategoryPicker value={category} onChange={setCategory} />
      <WarrantyCallbackField warrantyOrder={warrantyOrder?.id === orderId ? null : warrantyOrder} />
      <FaultField name="fault" category={category} />
      <NameplateFields />
    </Card>
  );
});
