import type { Client, Fields, Part, PriceListItem } from '../records';

export const IMPORT_KINDS = ['parts', 'clients', 'priceList'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export interface ImportedPart extends Fields<Part> {
  stockMilli: number;
}

export interface ImportedRecordByKind {
  parts: ImportedPart;
  clients: Fields<Client>;
  priceList: Fields<PriceListItem>;
}

export type ImportedRecord<Kind extends ImportKind = ImportKind> = ImportedRecordByKind[Kind];
