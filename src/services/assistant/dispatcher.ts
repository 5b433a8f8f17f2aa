import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { pick } from 'es-toolkit/object/pick';

import { findDraftClient } from '../../database/repositories/draftClient';
import type { AssistantReply } from '../../domain/assistant';
import { toCalendarDate } from '../../domain/dates';
import type { OrderDraft } from '../../domain/orderDraft';
import { normalizePhoneNumber } from '../../domain/phone';
import { sendChatRequest } from '../api/assistantApi';
import type { ChatMessage, Draft } from '../api/types';
import type { AssistantRequest } from './assistantRequest';

type DraftVisit = Pick<OrderDraft, 'visitDate' | 'visitStart' | 'visitEnd'>;

/** The text described no order. */
export class EmptyDraftError extends Error {}

/** The device converts local times, because its offset may differ on the day of the visit. */
function resolveVisit({ visitDate, visitStartTime, visitEndTime }: Draft): DraftVisit {
  if (visitStartTime === null) return { visitDate, visitStart: null, visitEnd: null };
  const date = visitDate ?? toCalendarDate(new Date());
  const toInstant = (time: string): string => parseISO(`${date}T${time}`).toISOString();
  const hasValidEnd = visitEndTime !== null && visitEndTime > visitStartTime;
  return {
    visitDate: date,
    visitStart: toInstant(visitStartTime),
    visitEnd: hasValidEnd ? toInstant(visitEndTime) : null,
  };
}

async function resolveDraft(
  { database, workspace }: AssistantRequest,
  draft: Draft,
): Promise<OrderDraft> {
  const phone = normalizePhoneNumber(draft.phone ?? '', workspace.country);
  const client = await findDraftClient(database, { clientName: draft.clientName, phone });
  return {
    ...pick(draft, ['address', 'category', 'brand', 'model', 'fault', 'errorCode', 'notes']),
    ...resolveVisit(draft),
    orderId: database.createId(),
    clientId: client?.id ?? null,
    clientName: client?.name ?? draft.clientName,
    phone: phone ?? client?.phone ?? null,
  };
}

/** Writes nothing: the draft becomes an order only when the user saves the editor. */
export async function requestDraft(request: AssistantRequest): Promise<Required<AssistantReply>> {
  const { apiClient, language, signal } = request;
  const now = new Date();
  const messages: ChatMessage[] = [{ role: 'user', text: request.text }];
  const context = {
    localDate: toCalendarDate(now),
    localTime: lightFormat(now, 'HH:mm'),
    utcOffsetMinutes: -now.getTimezoneOffset(),
  };
  const { text, draft } = await sendChatRequest(
    apiClient,
    { mode: 'dispatcher', language, messages, context },
    signal,
  );
  if (!draft) throw new EmptyDraftError('The dispatcher response has no draft');
  return { text, draft: await resolveDraft(request, draft) };
}
