import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientForm } from '../../components/client/ClientForm';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryView } from '../../components/ui/state/QueryView';
import type { StackScreenProps } from '../../navigation/routes';
import { useClientSummaryQuery } from '../../store/queries/clientQueries';

export function ClientEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ClientEditor'>): ReactElement {
  const { t } = useTranslation();
  const editedClientId = route.params?.clientId;
  const query = useClientSummaryQuery(editedClientId ?? skipToken);

  if (editedClientId === undefined) {
    return (
      <ClientForm
        client={null}
        onSaved={(clientId) => navigation.replace('ClientCard', { clientId })}
      />
    );
  }
  if (query.data) return <ClientForm client={query.data} onSaved={() => navigation.goBack()} />;
  return (
    <Screen header={<StackHeader backKind="close" title={t('clients.editor.editTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
