import type { TFunction } from 'i18next';

import type { ClientReference } from '../../database/repositories/exportData';
import type { Appliance } from '../../domain/records';
import type { SheetColumn } from './sheet';

export const CLIENT_COLUMNS: SheetColumn<ClientReference>[] = [
  ['client', 'longText', (row) => row.clientName],
  ['phone', 'text', (row) => row.clientPhone],
];

export function createApplianceColumns(
  t: TFunction,
): SheetColumn<{ appliance: Appliance | null }>[] {
  const categoryLabels = t('labels.applianceCategory', { returnObjects: true });
  return [
    ['appliance', 'text', ({ appliance }) => appliance && categoryLabels[appliance.category]],
    ['brand', 'text', ({ appliance }) => appliance?.brand],
    ['model', 'text', ({ appliance }) => appliance?.model],
    ['serial', 'text', ({ appliance }) => appliance?.serial],
  ];
}
