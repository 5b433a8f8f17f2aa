import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrderWithRelations } from '../../database/repositories/orderRelations';
import { joinText } from '../../domain/text';
import { usePushOrderCard } from '../../hooks/orderCard/usePushOrderCard';
import { useFormat } from '../../hooks/useFormat';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusPill } from '../ui/StatusPill';

interface PreviousOrdersSectionProps {
  details: OrderWithRelations;
}

export function PreviousOrdersSection({
  details: { client, previousOrders },
}: PreviousOrdersSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatApplianceName, formatMoney, formatOrderNumber, formatShortDate } = useFormat();
  const pushOrderCard = usePushOrderCard();

  if (previousOrders.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={t('orderCard.previousOrders.title')}
        action={{
          label: t('orderCard.previousOrders.all'),
          onPress: () => navigation.navigate('ClientCard', { clientId: client.id }),
        }}
      />
      <RowGroup>
        {previousOrders.map(({ order, appliance }) => (
          <ListRow
            key={order.id}
            title={`${formatOrderNumber(order)} · ${formatShortDate(order.createdAt)}`}
            subtitle={joinText([appliance && formatApplianceName(appliance), order.fault], ' · ')}
            subtitleLineCount={2}
            value={formatMoney(order.totalMinor)}
            pill={<StatusPill status={order.status} />}
            onPress={() => pushOrderCard(order.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
