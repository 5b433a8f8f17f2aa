import { and, not } from 'drizzle-orm';

import type { OrderDraft } from '../../domain/orderDraft';
import type { Client } from '../../domain/records';
import { buildSearchText } from '../../domain/search';
import type { Database } from '../database';
import { clients } from '../schema/clients';
import { matchesSearchQuery } from '../sqlExpressions';
import { findClientByPhone } from './clients';

type DraftClient = Pick<Client, 'id' | 'name' | 'phone'>;

function splitWords(name: string): string[] {
  return buildSearchText([name]).split(' ');
}

async function findOnlyClientNamed(database: Database, name: string): Promise<DraftClient | null> {
  const words = splitWords(name);
  const searchQuery = words.map((word) => [word]);
  const candidates = await database.orm
    .select({ id: clients.id, name: clients.name, phone: clients.phone })
    .from(clients)
    .where(and(not(clients.deleted), matchesSearchQuery(clients.searchText, searchQuery)))
    // In this order SQLite scans the search index, which is smaller than the table.
    .orderBy(clients.searchText);
  // The search also finds Ivanova and Ivanov Street for Ivanov, so whole words are compared.
  const [client, secondClient] = candidates.filter((candidate) =>
    words.every((word) => splitWords(candidate.name).includes(word)),
  );
  return client && !secondClient ? client : null;
}

/** A phone decides the match when the draft has one: with another phone it is another person. */
export async function findDraftClient(
  database: Database,
  { clientName, phone }: Pick<OrderDraft, 'clientName' | 'phone'>,
): Promise<DraftClient | null> {
  if (phone !== null) return findClientByPhone(database, phone);
  return clientName === null ? null : findOnlyClientNamed(database, clientName);
}
