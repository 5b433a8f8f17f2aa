import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NoItemsState } from '../../components/certificate/NoItemsState';
import { FinishOrderForm } from '../../components/finishOrder/FinishOrderForm';
import { IssueProgress } from '../../components/finishOrder/IssueProgress';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { QueryView } from '../../components/ui/state/QueryView';
import { useCertificateIssue } from '../../hooks/certificate/useCertificateIssue';
import { useExistingOrderQuery } from '../../hooks/order/useExistingOrderQuery';
import type { StackScreenProps } from '../../navigation/routes';

export function FinishOrderScreen({
  route,
  navigation,
}: StackScreenProps<'FinishOrder'>): ReactElement {
  const { t } = useTranslation();
  const query = useExistingOrderQuery(route.params.orderId);
  const { attempt, issueCertificate } = useCertificateIssue();
  const details = query.data;
  const header = <StackHeader backKind="close" title={t('finishOrder.title')} />;

  // Since iOS 26 a swipe anywhere on the screen goes back, and a signature starts with such a swipe.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  if (attempt) {
    return (
      <Screen header={header}>
        <IssueProgress attempt={attempt} onRetry={() => issueCertificate(attempt.draft)} />
      </Screen>
    );
  }
  if (details?.order.status === 'cancelled') {
    return (
      <Screen header={header}>
        <EmptyState
          icon="cancel"
          tone="neutral"
          title={t('finishOrder.cancelled.title')}
          message={t('finishOrder.cancelled.message')}
          action={{ label: t('certificate.backToOrder'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  if (!details || details.lineItems.length === 0) {
    return (
      <Screen header={header}>
        <QueryView query={query}>
          {() => <NoItemsState message={t('rules.order_has_no_line_items')} />}
        </QueryView>
      </Screen>
    );
  }
  return <FinishOrderForm details={details} onFinished={issueCertificate} />;
}
