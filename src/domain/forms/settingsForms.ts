import { number, object, string } from 'yup';

import { CURRENCIES } from '../currencies';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { createOptionalTextSchema, createRequiredTextSchema } from './fields';

export const profileSchema = object({ displayName: createRequiredTextSchema(MAX_NAME_LENGTH) });

export const workspaceSettingsSchema = object({
  name: createRequiredTextSchema(MAX_NAME_LENGTH),
  currency: string().oneOf(CURRENCIES).required(),
  country: string().required(),
  defaultWarrantyMonths: number().required(),
});

export const certificateHeaderSchema = object({
  certificateHeader: createOptionalTextSchema(MAX_NOTES_LENGTH),
});
