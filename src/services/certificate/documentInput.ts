import type { TFunction } from 'i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { Language } from '../../domain/enumerations';
import type { Formatter } from '../../i18n/formatter';

/** What a certificate or an estimate is printed from. */
export interface DocumentInput {
  t: TFunction;
  language: Language;
  workspace: {
    name: string;
    currency: string;
    certificateHeader: string;
    defaultWarrantyMonths: number;
  };
  technicianName: string;
  details: OrderDetails;
  /** Dates an estimate, and the certificate of an order that is not done yet. */
  issuedAt: Date;
}

export interface TemplateContext extends DocumentInput {
  format: Formatter;
}
