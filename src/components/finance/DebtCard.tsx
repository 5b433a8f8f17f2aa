import type { ReactElement } from 'react';

import type { Debt } from '../../database/repositories/debts';
import { useFormat } from '../../hooks/useFormat';
import { ContactActions } from '../client/ContactActions';
import { Avatar } from '../ui/Avatar';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

interface DebtCardProps {
  debt: Debt;
  onPress: () => void;
}

export function DebtCard({ debt: { order, client }, onPress }: DebtCardProps): ReactElement {
  const { formatMoney, formatOrderNumber, formatShortDate } = useFormat();
  return (
    <Card style={{ paddingTop: 0, gap: 0 }}>
      <ListRow
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={`${formatOrderNumber(order)} · ${formatShortDate(order.statusChangedAt ?? order.createdAt)}`}
        value={formatMoney(order.balanceMinor)}
        valueColor="danger"
        onPress={onPress}
      />
      {/* The key closes an open message when the list recycles this row for another order. */}
      <ContactActions
        key={order.id}
        client={client}
        address={order.address || client.address}
        orderId={order.id}
      />
    </Card>
  );
}
