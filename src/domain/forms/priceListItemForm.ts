import { object, string, type ObjectSchema } from 'yup';

import { APPLIANCE_CATEGORIES } from '../enumerations';
import { MAX_NAME_LENGTH } from '../limits';
import type { Fields, PriceListItem } from '../records';
import { createRequiredAmountSchema, createRequiredTextSchema } from './fields';

export const priceListItemSchema: ObjectSchema<Fields<PriceListItem>> = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  category: string().oneOf(APPLIANCE_CATEGORIES).nullable().defined(),
  priceMinor: createRequiredAmountSchema(),
});
