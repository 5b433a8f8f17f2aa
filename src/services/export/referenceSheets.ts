import type { TFunction } from 'i18next';

import type { ReferenceData } from '../../database/repositories/exportData';
import { CLIENT_COLUMNS, createApplianceColumns } from './sharedColumns';
import { createSheet, type Sheet } from './sheet';

/** The headers of the clients, parts and price list sheets are ones that the import recognises. */
export function createReferenceSheets(t: TFunction, data: ReferenceData): Sheet[] {
  const categoryLabels = t('labels.applianceCategory', { returnObjects: true });
  return [
    createSheet(t, 'clients', data.clients, [
      ['clientName', 'longText', (client) => client.name],
      ['phone', 'text', (client) => client.phone],
      ['altPhone', 'text', (client) => client.altPhone],
      ['address', 'longText', (client) => client.address],
      ['notes', 'longText', (client) => client.notes],
    ]),
    createSheet(t, 'appliances', data.appliances, [
      ...CLIENT_COLUMNS,
      ...createApplianceColumns(t),
    ]),
    createSheet(t, 'parts', data.parts, [
      ['name', 'longText', (part) => part.name],
      ['sku', 'text', (part) => part.sku],
      ['category', 'text', (part) => part.category],
      ['stock', 'quantity', (part) => part.stockMilli],
      ['minStock', 'quantity', (part) => part.minStockMilli],
      ['purchasePrice', 'money', (part) => part.purchasePriceMinor],
      ['salePrice', 'money', (part) => part.salePriceMinor],
    ]),
    createSheet(t, 'priceList', data.priceList, [
      ['name', 'longText', (item) => item.name],
      ['appliance', 'text', (item) => item.category && categoryLabels[item.category]],
      ['price', 'money', (item) => item.priceMinor],
    ]),
  ];
}
