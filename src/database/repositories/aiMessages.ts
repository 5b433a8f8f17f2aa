import { and, desc, eq, getTableColumns, notInArray, sql } from 'drizzle-orm';

import type { AssistantReply } from '../../domain/assistant';
import type { AssistantMode } from '../../domain/enumerations';
import type { Database } from '../database';
import { aiMessages, type AiMessage } from '../schema/device';
import { orders } from '../schema/orders';

const MAX_STORED_MESSAGE_COUNT = 100;

export interface ListedAiMessage extends AiMessage {
  /** The order that the user has saved from this message's draft. */
  savedOrderId: string | null;
}

/** Returns the history of one mode, oldest first. */
export function listAiMessages(
  database: Database,
  mode: AssistantMode,
): Promise<ListedAiMessage[]> {
  return database.orm
    .select({ ...getTableColumns(aiMessages), savedOrderId: orders.id })
    .from(aiMessages)
    .leftJoin(orders, eq(orders.id, sql`${aiMessages.draft} ->> 'orderId'`))
    .where(eq(aiMessages.mode, mode))
    .orderBy(aiMessages.id);
}

/** Stores a message with its reply, and deletes the oldest messages of the mode past the limit. */
export function addAiExchange(
  database: Database,
  mode: AssistantMode,
  userText: string,
  reply: AssistantReply,
): Promise<void> {
  return database.runTransaction(async ({ orm, clock, markChanged }) => {
    const createdAt = clock.createTimestamp();
    await orm.insert(aiMessages).values([
      { mode, role: 'user', text: userText, createdAt },
      { mode, role: 'assistant', text: reply.text, draft: reply.draft, createdAt },
    ]);
    const isInMode = eq(aiMessages.mode, mode);
    const latestIds = orm
      .select({ id: aiMessages.id })
      .from(aiMessages)
      .where(isInMode)
      .orderBy(desc(aiMessages.id))
      .limit(MAX_STORED_MESSAGE_COUNT);
    await orm.delete(aiMessages).where(and(isInMode, notInArray(aiMessages.id, latestIds)));
    markChanged('aiMessages');
  });
}

export function clearAiMessages(database: Database, mode: AssistantMode): Promise<void> {
  return database.runTransaction(async ({ orm, markChanged }) => {
    await orm.delete(aiMessages).where(eq(aiMessages.mode, mode));
    markChanged('aiMessages');
  });
}
