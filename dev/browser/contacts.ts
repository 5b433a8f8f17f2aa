import type { Contacts, DeviceContact } from '../../src/services/device/types';
import { isPermissionGranted } from './fakeDevice';

const PICKED_CONTACT: DeviceContact = {
  id: '1',
  name: 'Alla Gromova',
  phones: ['+7 900 555-01-01', '8 (900) 555-01-02'],
  address: 'Moscow, Polevaya St 3, apt 18',
};

const CONTACTS: DeviceContact[] = [
  PICKED_CONTACT,
  { id: '2', name: 'Anna Ivanova', phones: ['8 (900) 123-45-67'], address: null },
  { id: '3', name: 'Boris (fridge)', phones: ['+7 900 555-01-03'], address: null },
  { id: '4', name: 'Parts supplier', phones: [], address: null },
  { id: '5', name: 'Voicemail', phones: ['600'], address: null },
  { id: '6', name: 'Пётр Ёлкин', phones: ['9005550104'], address: 'Москва, ул. Речная, 9' },
];

export const browserContacts: Contacts = {
  pickContact: async () =>
    isPermissionGranted('contacts')
      ? { status: 'picked', value: PICKED_CONTACT }
      : { status: 'permission_denied' },
  listContacts: async () => (isPermissionGranted('contacts') ? CONTACTS : null),
};
