import { object, string } from 'yup';

import { APPLIANCE_CATEGORIES, type ApplianceCategory } from '../enumerations';
import { MAX_NAME_LENGTH } from '../limits';
import type { Appliance } from '../records';
import { createOptionalTextSchema } from './fields';

export interface ApplianceFormValues {
  category: ApplianceCategory | null;
  brand: string;
  model: string;
  serial: string;
}

export const applianceSchema = object({
  category: string().oneOf(APPLIANCE_CATEGORIES).required('required'),
  brand: createOptionalTextSchema(MAX_NAME_LENGTH),
  model: createOptionalTextSchema(MAX_NAME_LENGTH),
  serial: createOptionalTextSchema(MAX_NAME_LENGTH),
});

export function toApplianceFormValues(appliance: Appliance | null): ApplianceFormValues {
  return {
    category: appliance?.category ?? null,
    brand: appliance?.brand ?? '',
    model: appliance?.model ?? '',
    serial: appliance?.serial ?? '',
  };
}
