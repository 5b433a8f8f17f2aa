import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderCertificatesSection } from '../../components/certificate/OrderCertificatesSection';
import { RepairHistorySection } from '../../components/order/RepairHistorySection';
import { ApplianceSection } from '../../components/orderCard/ApplianceSection';
import { ClientSection } from '../../components/orderCard/ClientSection';
import { DetailsSection } from '../../components/orderCard/DetailsSection';
import { LineItemsSection } from '../../components/orderCard/LineItemsSection';
import { MarginSection } from '../../components/orderCard/MarginSection';
import { NextStepBar } from '../../components/orderCard/NextStepBar';
import { OrderHeader } from '../../components/orderCard/OrderHeader';
import { OrderNotices } from '../../components/orderCard/OrderNotices';
import { OrderSheetHost } from '../../components/orderCard/OrderSheetHost';
import { PaymentsSection } from '../../components/orderCard/PaymentsSection';
import { PreviousOrdersSection } from '../../components/orderCard/PreviousOrdersSection';
import { OrderPhotosSection } from '../../components/photo/OrderPhotosSection';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
import type { OrderWithRelations } from '../../database/repositories/orderRelations';
import { getNextStep } from '../../domain/orderProgress';
import type { OrderSheet } from '../../hooks/orderCard/orderSheet';
import { useOrderWorkflow } from '../../hooks/orderCard/useOrderWorkflow';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import type { StackScreenProps } from '../../navigation/routes';
import { useOrderWithRelationsQuery } from '../../store/queries/orderCardQueries';

interface OrderCardProps {
  details: OrderWithRelations;
}

export function OrderCardScreen({ route }: StackScreenProps<'OrderCard'>): ReactElement {
  const { t } = useTranslation();
  const query = useOrderWithRelationsQuery(route.params.orderId);

  // The key closes an open sheet when the route's `orderId` changes.
  return (
    <QueryScreen query={query} header={<StackHeader title={t('orderCard.loadingTitle')} />}>
      {(details) => <OrderCard key={details.order.id} details={details} />}
    </QueryScreen>
  );
}

function OrderCard({ details }: OrderCardProps): ReactElement {
  const { order } = details;
  const refresh = useSyncRefresh();
  const [sheet, setSheet] = useState<OrderSheet | null>(null);
  const { requestStatus, runNextStep } = useOrderWorkflow(details, setSheet);
  const nextStep = getNextStep(order);

  return (
    <Screen
      header={<OrderHeader order={order} onOpenSheet={setSheet} />}
      footer={nextStep && <NextStepBar order={order} step={nextStep} onPress={runNextStep} />}
    >
      <ScrollContent onRefresh={refresh}>
        <OrderNotices details={details} onOpenSheet={setSheet} />
        <ClientSection details={details} />
        <ApplianceSection details={details} />
        <LineItemsSection details={details} onOpenSheet={setSheet} />
        <PaymentsSection details={details} onOpenSheet={setSheet} />
        <MarginSection details={details} />
        {!order.deleted && <RepairHistorySection details={details} />}
        {!order.deleted && <OrderPhotosSection orderId={order.id} />}
        <OrderCertificatesSection details={details} />
        <DetailsSection details={details} />
        <PreviousOrdersSection details={details} />
      </ScrollContent>
      {sheet && (
        <OrderSheetHost
          sheet={sheet}
          details={details}
          onOpenSheet={setSheet}
          onRequestStatus={requestStatus}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
