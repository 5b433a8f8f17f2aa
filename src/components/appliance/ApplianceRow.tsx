import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientAppliance } from '../../database/repositories/appliances';
import { useFormat } from '../../hooks/useFormat';
import { WarrantyBadge } from '../client/WarrantyBadge';
import { getApplianceIcon } from '../ui/applianceIcon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface ApplianceRowProps {
  appliance: ClientAppliance;
  onPress: () => void;
}

export function ApplianceRow({ appliance, onPress }: ApplianceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatApplianceName } = useFormat();
  const { category, brand, model, serial, warrantyOrder } = appliance;
  // With no brand and no model the category is already the title.
  const categoryLabel = brand || model ? t(`labels.applianceCategory.${category}`) : null;
  return (
    <ListRow
      leading={<IconTile icon={getApplianceIcon(category)} />}
      title={formatApplianceName(appliance)}
      subtitle={serial ? t('clients.appliance.serialValue', { serial }) : categoryLabel}
      pill={warrantyOrder && <WarrantyBadge />}
      onPress={onPress}
    />
  );
}
