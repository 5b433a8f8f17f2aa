import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientForm } from '../../components/client/ClientForm';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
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
  return (
    <QueryScreen
      query={query}
      header={<StackHeader backKind="close" title={t('clients.editor.editTitle')} />}
    >
      {(client) => <ClientForm client={client} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
