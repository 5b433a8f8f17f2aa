import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientAppliance } from '../../database/repositories/appliances';
import { deselectAppliance, selectAppliance } from '../../domain/forms/orderFormEdits';
import { useFormat } from '../../hooks/useFormat';
import { getApplianceIcon } from '../ui/applianceIcon';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import type { SetValues } from './orderFormSetters';

interface KnownApplianceChipsProps {
  appliances: ClientAppliance[];
  selectedId: string | null;
  setValues: SetValues;
}

export function KnownApplianceChips({
  appliances,
  selectedId,
  setValues,
}: KnownApplianceChipsProps): ReactElement {
  const { t } = useTranslation();
  const { formatApplianceName } = useFormat();

  return (
    <ChipRow>
      {appliances.map((appliance) => (
        <Chip
          key={appliance.id}
          icon={getApplianceIcon(appliance.category)}
          label={formatApplianceName(appliance)}
          detail={appliance.warrantyOrder ? t('orderEditor.warranty.badge') : undefined}
          tone={appliance.warrantyOrder ? 'success' : 'primary'}
          isSelected={appliance.id === selectedId}
          onPress={() => setValues((values) => selectAppliance(values, appliance))}
        />
      ))}
      {selectedId !== null && (
        <Chip
          icon="plus"
          label={t('orderEditor.otherAppliance')}
          onPress={() =>
            setValues((values) => ({ ...deselectAppliance(values), category: values.category }))
          }
        />
      )}
    </ChipRow>
  );
}
