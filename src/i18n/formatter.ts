import type { TFunction } from 'i18next';

import type { Language } from '../domain/enumerations';
import { getOrderNumberText, type OrderNumbers } from '../domain/orderNumber';
import type { Appliance } from '../domain/records';
import { joinText } from '../domain/text';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export interface Formatter extends NumberFormatter, DateFormatter {
  /** `#142`, or `T-7K2Q` before the first sync. */
  formatOrderNumber: (order: OrderNumbers) => string;
  /** `Bosch WLG 20160`, or the category when both are unknown. */
  formatApplianceName: (appliance: Pick<Appliance, 'category' | 'brand' | 'model'>) => string;
}

interface FormatterOptions {
  t: TFunction;
  language: Language;
  currency: string;
}

export function createFormatter({ t, language, currency }: FormatterOptions): Formatter {
  return {
    ...createNumberFormatter(language, currency),
    ...createDateFormatter(language, t),
    formatOrderNumber: (order) =>
      order.number === null
        ? getOrderNumberText(order)
        : t('labels.orderNumber', { number: order.number }),
    formatApplianceName: ({ category, brand, model }) =>
      joinText([brand, model], ' ') || t(`labels.applianceCategory.${category}`),
  };
}
