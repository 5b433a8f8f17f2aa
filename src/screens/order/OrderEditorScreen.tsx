import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderForm } from '../../components/orderEditor/OrderForm';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
import { useToast } from '../../context/ToastContext';
import { useUserId } from '../../hooks/account/useUserId';
import type { StackScreenProps } from '../../navigation/routes';
import { useInitialOrderFormQuery } from '../../store/queries/orderFormQueries';

export function OrderEditorScreen({
  navigation,
  route,
}: StackScreenProps<'OrderEditor'>): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const userId = useUserId();
  const query = useInitialOrderFormQuery({ ...route.params, userId });
  const editedOrderId = route.params?.orderId;
  const title = editedOrderId ? t('orderEditor.editTitle') : t('orderEditor.newTitle');

  function handleSaved(orderId: string): void {
    showToast(t('orderEditor.saved'));
    if (editedOrderId) navigation.goBack();
    else navigation.replace('OrderCard', { orderId });
  }

  return (
    <QueryScreen
      query={query}
      header={
        <StackHeader backKind="close" title={query.isLoading ? t('common.loading') : title} />
      }
    >
      {(initialForm) => (
        <OrderForm
          title={title}
          orderId={editedOrderId}
          initialForm={initialForm}
          onSaved={handleSaved}
        />
      )}
    </QueryScreen>
  );
}
