import { pick } from 'es-toolkit/object/pick';
import { trim } from 'es-toolkit/string/trim';

import type { ApplianceCategory } from '../enumerations';
import type { OrderDraft } from '../orderDraft';
import { findPhoneText, formatPhoneNumber, getPhoneFragments } from '../phone';
import type { Appliance, Client } from '../records';
import { foldText } from '../text';
import { changeVisitDate, toVisitSelection } from '../visit';
import { EMPTY_ORDER_FORM, type OrderFormValues } from './orderForm';

// Edits of the order form that change several values at once.

type KnownAppliance = Pick<Appliance, 'id' | 'category' | 'brand' | 'model' | 'serial'>;
export type KnownClient = Pick<Client, 'id' | 'address'>;

const NAME_SEPARATORS = [' ', ',', ':', '-', '–', '—'];

export function selectClient(values: OrderFormValues, client: KnownClient): OrderFormValues {
  return {
    ...values,
    clientId: client.id,
    newClient: null,
    clientSearch: '',
    address: values.address || (client.address ?? ''),
  };
}

/** Removes what came from the client and keeps what the user typed. */
export function deselectClient(
  values: OrderFormValues,
  clientAddress?: string | null,
): OrderFormValues {
  return {
    ...deselectAppliance(values),
    clientId: null,
    callbackOfOrderId: null,
    address: values.address === clientAddress ? '' : values.address,
  };
}

/** Carries the search text over to the name, the phone or both. */
export function startNewClient(values: OrderFormValues, defaultCountry: string): OrderFormValues {
  const text = values.clientSearch.trim();
  const isPhone = getPhoneFragments(text, defaultCountry).length > 0;
  const phone = isPhone ? text : (findPhoneText(text, defaultCountry) ?? '');
  const name = trim(text.replace(phone, ''), NAME_SEPARATORS);
  return { ...values, newClient: { name, phone } };
}

export function selectAppliance(
  values: OrderFormValues,
  appliance: KnownAppliance,
): OrderFormValues {
  if (appliance.id === values.applianceId) return values;
  const typedValues = deselectAppliance(values);
  return {
    ...typedValues,
    applianceId: appliance.id,
    originalNameplate: pick(appliance, ['brand', 'model', 'serial']),
    category: appliance.category,
    brand: appliance.brand ?? typedValues.brand,
    model: appliance.model ?? typedValues.model,
    serial: appliance.serial ?? typedValues.serial,
  };
}

export function deselectAppliance(values: OrderFormValues): OrderFormValues {
  if (values.applianceId === null) return values;
  return {
    ...values,
    applianceId: null,
    originalNameplate: EMPTY_ORDER_FORM.originalNameplate,
    category: null,
    brand: '',
    model: '',
    serial: '',
    callbackOfOrderId: null,
  };
}

function isCompatibleText(typedText: string, storedText: string | null): boolean {
  return typedText === '' || storedText === null || foldText(typedText) === foldText(storedText);
}

/** Selects the client's only appliance that fits the entered one, so that its history stays together. */
export function selectMatchingAppliance(
  values: OrderFormValues,
  appliances: KnownAppliance[],
): OrderFormValues {
  const [match, ...otherMatches] = appliances.filter(
    ({ category, brand, model, serial }) =>
      category === values.category &&
      isCompatibleText(values.brand, brand) &&
      isCompatibleText(values.model, model) &&
      isCompatibleText(values.serial, serial),
  );
  if (values.applianceId !== null || !match || otherMatches.length > 0) return values;
  return selectAppliance(values, match);
}

export function selectCategory(
  values: OrderFormValues,
  category: ApplianceCategory,
  appliances: KnownAppliance[],
): OrderFormValues {
  if (category === values.category) return values;
  return selectMatchingAppliance({ ...deselectAppliance(values), category }, appliances);
}

export function appendFault(fault: string, phrase: string): string {
  const text = fault.trim().replace(/[,.]$/, '');
  return text === '' ? phrase : `${text}, ${phrase.toLowerCase()}`;
}

/** Copies the draft's appliance, fault, visit and any unknown client; what it lacks stays as it is. */
export function copyDraftFields(values: OrderFormValues, draft: OrderDraft): OrderFormValues {
  const current = draft.category === null ? values : deselectAppliance(values);
  const hasNewClient =
    current.clientId === null && (draft.clientName !== null || draft.phone !== null);
  const newClient = {
    name: draft.clientName ?? current.newClient?.name ?? '',
    phone: draft.phone === null ? (current.newClient?.phone ?? '') : formatPhoneNumber(draft.phone),
  };

  return {
    ...current,
    ...(hasNewClient && { newClient }),
    ...(draft.visitDate !== null && changeVisitDate(current, draft.visitDate)),
    ...(draft.visitStart !== null && toVisitSelection(draft)),
    category: draft.category ?? current.category,
    brand: draft.brand ?? current.brand,
    model: draft.model ?? current.model,
    fault: draft.fault ?? current.fault,
    errorCode: draft.errorCode ?? current.errorCode,
    address: draft.address ?? current.address,
    notes: draft.notes ?? current.notes,
  };
}
