import { mapValues } from 'es-toolkit/object/mapValues';
import { useTranslation } from 'react-i18next';

import type { OrderRow } from '../../database/schema/orders';
import type { MessageTemplate } from '../../domain/messageTemplates';
import { joinText } from '../../domain/text';
import { useUserId } from '../account/useUserId';
import { useWorkspace } from '../account/useWorkspace';
import { useMemberName } from '../member/useMemberName';
import { useFormat } from '../useFormat';

/** Returns each template's text, filled from `order`. A sentence that lacks its data is left out. */
export function useMessageTexts(
  clientName: string,
  order: OrderRow | null,
): Record<MessageTemplate, string> {
  const { t } = useTranslation();
  const format = useFormat();
  const userId = useUserId();
  const workspace = useWorkspace();
  const getMemberName = useMemberName();

  const sender = joinText([getMemberName(userId), workspace.name], ', ');
  const greeting = t('messages.body.greeting', { client: clientName, sender });

  const sentences = {
    greeting: [],
    visitConfirmation: [
      order?.visitStart &&
        t('messages.body.visitConfirmation', {
          date: format.formatWeekdayDate(order.visitStart),
          time: format.formatTime(order.visitStart),
        }),
      order?.address && t('messages.body.address', { address: order.address }),
    ],
    onMyWay: [t('messages.body.onMyWay')],
    partArrived: [
      order?.neededPart
        ? t('messages.body.namedPartArrived', { part: order.neededPart })
        : t('messages.body.partArrived'),
      t('messages.body.askForTime'),
    ],
    paymentReminder: [
      order &&
        t('messages.body.paymentReminder', {
          amount: format.formatMoney(order.balanceMinor),
          number: format.formatOrderNumber(order),
        }),
    ],
  };
  return mapValues(sentences, (body) => joinText([greeting, ...body], ' '));
}
