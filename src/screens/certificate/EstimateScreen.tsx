import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EstimatePreview } from '../../components/certificate/EstimatePreview';
import { NoItemsState } from '../../components/certificate/NoItemsState';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryView } from '../../components/ui/state/QueryView';
import { useExistingOrderQuery } from '../../hooks/order/useExistingOrderQuery';
import type { StackScreenProps } from '../../navigation/routes';

export function EstimateScreen({ route }: StackScreenProps<'Estimate'>): ReactElement {
  const { t } = useTranslation();
  const query = useExistingOrderQuery(route.params.orderId);

  if (query.data && query.data.lineItems.length > 0)
    return <EstimatePreview details={query.data} />;
  return (
    <Screen header={<StackHeader title={t('certificate.estimate.title')} />}>
      <QueryView query={query}>{() => <NoItemsState />}</QueryView>
    </Screen>
  );
}
