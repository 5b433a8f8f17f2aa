import type { OrderDraft } from './orderDraft';
import type { Appliance } from './records';

// The server enforces the same limits.
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_SENT_MESSAGE_COUNT = 20;

export type DiagnosedAppliance = Pick<Appliance, 'category' | 'brand' | 'model'>;

export interface AssistantReply {
  text: string;
  draft?: OrderDraft;
}
