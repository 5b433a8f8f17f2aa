import { mixed, object, type Schema, string } from 'yup';

import type { ApplianceCategory } from '../enumerations';
import {
  MAX_ADDRESS_LENGTH,
  MAX_CLIENT_NAME_LENGTH,
  MAX_FAULT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../limits';
import type { Appliance, Client, Order } from '../records';
import { NO_VISIT, type VisitSelection } from '../visit';
import {
  createOptionalTextSchema,
  createRequiredPhoneSchema,
  createRequiredTextSchema,
} from './fields';
import { optionalVisitSchema } from './visitForm';

export type NewClient = Pick<Client, 'name' | 'phone'>;

export type Nameplate = Pick<Appliance, 'brand' | 'model' | 'serial'>;

/** At most one of `clientId` and `newClient` is set; with neither, the editor shows the search. */
export interface OrderFormValues extends VisitSelection {
  /** The id that a dispatcher draft has reserved, so that the draft is saved only once. */
  reservedOrderId: string | null;
  clientSearch: string;
  clientId: string | null;
  newClient: NewClient | null;
  applianceId: string | null;
  /** What the appliance had when it was selected. Only a value that differs from this is saved. */
  originalNameplate: Nameplate;
  category: ApplianceCategory | null;
  brand: string;
  model: string;
  serial: string;
  fault: string;
  errorCode: string;
  address: string;
  notes: string;
  assignedTo: string | null;
  callbackOfOrderId: string | null;
}

/** The validated values that are stored on the order as they are. */
export const ORDER_FIELD_KEYS = [
  'applianceId',
  'fault',
  'errorCode',
  'notes',
  'visitStart',
  'visitEnd',
  'assignedTo',
  'callbackOfOrderId',
] as const;

export interface OrderFormOutput extends Pick<Order, (typeof ORDER_FIELD_KEYS)[number]>, Nameplate {
  reservedOrderId: string | null;
  originalNameplate: Nameplate;
  clientId: string | null;
  newClient: NewClient | null;
  category: ApplianceCategory | null;
  address: string | null;
}

export const EMPTY_ORDER_FORM: OrderFormValues = {
  ...NO_VISIT,
  reservedOrderId: null,
  clientSearch: '',
  clientId: null,
  newClient: null,
  applianceId: null,
  originalNameplate: { brand: null, model: null, serial: null },
  category: null,
  brand: '',
  model: '',
  serial: '',
  fault: '',
  errorCode: '',
  address: '',
  notes: '',
  assignedTo: null,
  callbackOfOrderId: null,
};

const optionalIdSchema = string().nullable().defined();

export function createOrderSchema(defaultCountry: string): Schema<OrderFormOutput> {
  return optionalVisitSchema.shape({
    reservedOrderId: optionalIdSchema,
    clientId: optionalIdSchema.test(
      'client',
      'client_required',
      (clientId, { parent }) => clientId !== null || parent.newClient !== null,
    ),
    newClient: object({
      name: createRequiredTextSchema(MAX_CLIENT_NAME_LENGTH),
      phone: createRequiredPhoneSchema(defaultCountry),
    }).nullable(),
    applianceId: optionalIdSchema,
    originalNameplate: mixed<Nameplate>().defined(),
    category: mixed<ApplianceCategory>().nullable().defined(),
    brand: createOptionalTextSchema(MAX_NAME_LENGTH),
    model: createOptionalTextSchema(MAX_NAME_LENGTH),
    serial: createOptionalTextSchema(MAX_NAME_LENGTH),
    fault: createRequiredTextSchema(MAX_FAULT_LENGTH),
    errorCode: createOptionalTextSchema(MAX_NAME_LENGTH),
    address: createOptionalTextSchema(MAX_ADDRESS_LENGTH),
    notes: createOptionalTextSchema(MAX_NOTES_LENGTH),
    assignedTo: optionalIdSchema,
    callbackOfOrderId: optionalIdSchema,
  });
}
