import { object, type ObjectSchema } from 'yup';

import { MAX_ADDRESS_LENGTH, MAX_CLIENT_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { formatPhoneNumber } from '../phone';
import type { Client, Fields } from '../records';
import {
  createOptionalPhoneSchema,
  createOptionalTextSchema,
  createRequiredPhoneSchema,
  createRequiredTextSchema,
} from './fields';

export type ClientFormValues = Record<keyof Fields<Client>, string>;

export function createClientSchema(defaultCountry: string): ObjectSchema<Fields<Client>> {
  return object({
    name: createRequiredTextSchema(MAX_CLIENT_NAME_LENGTH),
    phone: createRequiredPhoneSchema(defaultCountry),
    altPhone: createOptionalPhoneSchema(defaultCountry),
    address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
  });
}

export function toClientFormValues(client: Client | null): ClientFormValues {
  return {
    name: client?.name ?? '',
    phone: formatPhoneNumber(client?.phone ?? ''),
    altPhone: formatPhoneNumber(client?.altPhone ?? ''),
    address: client?.address ?? '',
    notes: client?.notes ?? '',
  };
}
