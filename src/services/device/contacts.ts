import {
  Contact,
  ContactField,
  ContactsSortOrder,
  type PartialContactDetails,
  requestPermissionsAsync,
} from 'expo-contacts';

import type { Contacts, DeviceContact } from './types';

const FIELDS = [ContactField.FULL_NAME, ContactField.PHONES, ContactField.ADDRESSES] as const;

function convertContact(details: PartialContactDetails<typeof FIELDS>): DeviceContact {
  const address = details.addresses[0];
  return {
    id: details.id,
    name: details.fullName ?? '',
    phones: details.phones.flatMap((phone) => phone.number ?? []),
    address: [address?.city, address?.street].filter(Boolean).join(', ') || null,
  };
}

export const expoContacts: Contacts = {
  async pickContact() {
    // The picker returns only an id, and reading that contact's details needs the permission.
    if (!(await requestPermissionsAsync()).granted) {
      return { status: 'permission_denied' };
    }
    const contact = await Contact.presentPicker();
    if (!contact) {
      return { status: 'cancelled' };
    }
    return { status: 'picked', value: convertContact(await contact.getDetails(FIELDS)) };
  },

  async listContacts() {
    if (!(await requestPermissionsAsync()).granted) {
      return null;
    }
    const contacts = await Contact.getAllDetails(FIELDS, {
      sortOrder: ContactsSortOrder.GivenName,
    });
    return contacts.map(convertContact);
  },
};
