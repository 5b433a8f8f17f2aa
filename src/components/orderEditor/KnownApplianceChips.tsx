import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientAppliance } from '../../database/repositories/appliances';
import type { OrderFormValues } from '../../domain/forms/orderForm';
import { deselectAppliance, selectAppliance } from '../../domain/forms/orderFormEdits';
import { useFormat } from '../../hooks/useFormat';
import { getApplianceIcon } from '../ui/applianceIcon';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

interface KnownApplianceChipsProps {
  appliances: ClientAppliance[];
}

export function KnownApplianceChips({ appliances }: KnownApplianceChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatApplianceName } = useFormat();
  const { values, setValues } = useFormikContext<OrderFormValues>();

  return (
    <ChipRow>
      {appliances.map((appliance) => (
        <Chip
          key={appliance.id}
          icon={getApplianceIcon(appliance.category)}
          label={formatApplianceName(appliance)}
          detail={appliance.warrantyOrder ? t('orderEditor.warranty.badge') : undefined}
          tone={appliance.warrantyOrder ? 'success' : 'primary'}
          isSelected={appliance.id === values.applianceId}
          onPress={() => setValues(selectAppliance(values, appliance))}
        />
      ))}
      {values.applianceId !== null && (
        <Chip
          icon="plus"
          label={t('orderEditor.otherAppliance')}
          onPress={() => setValues({ ...deselectAppliance(values), category: values.category })}
        />
      )}
    </ChipRow>
  );
}
