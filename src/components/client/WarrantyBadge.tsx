import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../ui/Pill';

export function WarrantyBadge(): ReactElement {
  const { t } = useTranslation();
  return <Pill tone="success" icon="shield-check" label={t('labels.field.warranty')} />;
}
