import { compact } from 'es-toolkit/array/compact';

import { hasDebt } from './orderProgress';
import { isActiveStatus } from './orderStatus';
import type { Order } from './records';

export type MessageTemplate =
  'visitConfirmation' | 'onMyWay' | 'partArrived' | 'paymentReminder' | 'greeting';

type MessageOrder = Pick<Order, 'status' | 'visitStart'> & { balanceMinor: number };

const ON_MY_WAY_WINDOW_MS = 2 * 60 * 60 * 1000;

function selectLikelyTemplate(order: MessageOrder, now: Date): MessageTemplate {
  if (order.status === 'waiting_parts') return 'partArrived';
  if (hasDebt(order)) return 'paymentReminder';
  if (!isActiveStatus(order.status) || order.visitStart === null) return 'greeting';
  const isVisitSoon = Date.parse(order.visitStart) - now.getTime() <= ON_MY_WAY_WINDOW_MS;
  return isVisitSoon ? 'onMyWay' : 'visitConfirmation';
}

/** Returns the templates that `order` has the data for, and the one to preselect. */
export function getMessageTemplates(
  order: MessageOrder | null,
  now: Date,
): { templates: MessageTemplate[]; likelyTemplate: MessageTemplate } {
  if (!order) {
    return { templates: ['onMyWay', 'partArrived', 'greeting'], likelyTemplate: 'greeting' };
  }
  const templates = compact<MessageTemplate | false>([
    isActiveStatus(order.status) && order.visitStart !== null && 'visitConfirmation',
    'onMyWay',
    'partArrived',
    order.balanceMinor > 0 && 'paymentReminder',
    'greeting',
  ]);
  return { templates, likelyTemplate: selectLikelyTemplate(order, now) };
}
