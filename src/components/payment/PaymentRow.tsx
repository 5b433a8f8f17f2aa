import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Payment } from '../../domain/records';
import { joinText } from '../../domain/text';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useMemberName } from '../../hooks/member/useMemberName';
import { useFormat } from '../../hooks/useFormat';
import { PAYMENT_METHOD_ICONS } from '../finance/financeIcons';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

interface PaymentRowProps {
  payment: Payment;
  onPress: () => void;
}

export function PaymentRow({ payment, onPress }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const { members } = useWorkspace();
  const { formatMoney, formatShortDate } = useFormat();
  const getMemberName = useMemberName();
  const { kind, method, amountMinor, paidAt, receivedBy } = payment;
  const isRefund = kind === 'refund';
  const methodName = t(`labels.paymentMethod.${method}`);
  const receiverName = members.length > 1 && receivedBy !== null && getMemberName(receivedBy);

  return (
    <ListRow
      leading={
        <IconTile icon={PAYMENT_METHOD_ICONS[method]} tone={isRefund ? 'danger' : 'success'} />
      }
      title={isRefund ? t('labels.paymentKind.refund') : methodName}
      subtitle={joinText([formatShortDate(paidAt), isRefund && methodName, receiverName], ' · ')}
      value={formatMoney(isRefund ? -amountMinor : amountMinor)}
      valueColor={isRefund ? 'danger' : 'text'}
      onPress={onPress}
    />
  );
}
