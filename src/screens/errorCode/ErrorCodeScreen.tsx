import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorCodeMeaning } from '../../components/errorCode/ErrorCodeMeaning';
import { RepairHistorySection } from '../../components/order/RepairHistorySection';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ActionBar } from '../../components/ui/layout/ActionBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { QueryView } from '../../components/ui/state/QueryView';
import { useFormat } from '../../hooks/useFormat';
import type { StackScreenProps } from '../../navigation/routes';
import { useOrderDetailsQuery } from '../../store/queries/orderDetailsQueries';

interface BrandRequiredCardProps {
  orderId: string;
}

export function ErrorCodeScreen({
  navigation,
  route,
}: StackScreenProps<'ErrorCode'>): ReactElement {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const { formatApplianceName } = useFormat();
  const query = useOrderDetailsQuery(orderId);
  const appliance = query.data?.appliance;
  const code = query.data?.order.errorCode ?? '';

  const header = (
    <StackHeader
      title={t('errorCodes.title', { code })}
      subtitle={appliance ? formatApplianceName(appliance) : undefined}
    />
  );
  const footer = query.data && (
    <ActionBar>
      <Button
        icon="creation"
        label={t('errorCodes.diagnose')}
        onPress={() => navigation.navigate('Assistant', { mode: 'diagnose', orderId })}
      />
    </ActionBar>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {(details) => (
          <ScrollContent>
            {appliance?.brand ? (
              <ErrorCodeMeaning category={appliance.category} brand={appliance.brand} code={code} />
            ) : (
              <BrandRequiredCard orderId={orderId} />
            )}
            <RepairHistorySection details={details} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function BrandRequiredCard({ orderId }: BrandRequiredCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <EmptyState
        isCompact
        icon="tag-outline"
        title={t('errorCodes.brandRequired.title')}
        message={t('errorCodes.brandRequired.message')}
        secondaryAction={{
          label: t('orderEditor.editTitle'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('OrderEditor', { orderId }),
        }}
      />
    </Card>
  );
}
