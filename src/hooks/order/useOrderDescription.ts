import { useTranslation } from 'react-i18next';

import type { OrderSummary } from '../../database/repositories/orderSummary';
import { joinText } from '../../domain/text';

/** Returns the appliance and the fault in one line, as in `Bosch · Does not drain`. */
export function useOrderDescription({
  applianceBrand,
  applianceCategory,
  fault,
}: OrderSummary): string {
  const { t } = useTranslation();
  const categoryLabel = applianceCategory && t(`labels.applianceCategory.${applianceCategory}`);
  return joinText([applianceBrand ?? categoryLabel, fault], ' · ');
}
