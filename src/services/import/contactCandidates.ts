import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Database } from '../../database/database';
import { listStoredRecords } from '../../database/repositories/importedRecords';
import { selectClientPhones } from '../../domain/import/clientPhones';
import { MAX_ADDRESS_LENGTH, MAX_CLIENT_NAME_LENGTH, MAX_NOTES_LENGTH } from '../../domain/limits';
import { formatPhoneNumber } from '../../domain/phone';
import type { Client, Fields } from '../../domain/records';
import { buildSearchText, matchesSearchText, type SearchQuery } from '../../domain/search';
import type { DeviceContact } from '../device/types';

/** A device contact that can become a client. */
export interface ContactCandidate {
  id: string;
  client: Fields<Client>;
  searchText: string;
  /** A client already has one of the contact's numbers. */
  isStored: boolean;
}

function listPhones({ phone, altPhone }: Fields<Client>): string[] {
  return compact([phone, altPhone]);
}

function convertContact(contact: DeviceContact, country: string): Fields<Client> | null {
  const { phone, altPhone, remainingTexts } = selectClientPhones(contact.phones, country);
  if (phone === null) return null;
  return {
    name: contact.name.trim().slice(0, MAX_CLIENT_NAME_LENGTH) || formatPhoneNumber(phone),
    phone,
    altPhone,
    address: contact.address?.slice(0, MAX_ADDRESS_LENGTH) ?? null,
    notes: remainingTexts.join('\n').slice(0, MAX_NOTES_LENGTH) || null,
  };
}

/** Leaves out the contacts with no valid number, and the copies that several accounts hold. */
export async function listContactCandidates(
  database: Database,
  contacts: DeviceContact[],
  country: string,
): Promise<ContactCandidate[]> {
  const storedClients = await listStoredRecords(database, 'clients');
  const storedPhones = new Set(storedClients.flatMap(listPhones));
  const candidates = contacts.flatMap((contact) => {
    const client = convertContact(contact, country);
    if (client === null) return [];
    return {
      id: contact.id,
      client,
      searchText: buildSearchText([client.name, client.phone, client.altPhone, client.address]),
      isStored: listPhones(client).some((phone) => storedPhones.has(phone)),
    };
  });
  return uniqBy(candidates, ({ searchText }) => searchText);
}

export function searchCandidates(
  candidates: ContactCandidate[],
  query: SearchQuery,
): ContactCandidate[] {
  return candidates.filter(({ searchText }) => matchesSearchText(searchText, query));
}
