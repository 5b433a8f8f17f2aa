import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientImportMenu } from '../../components/client/ClientImportMenu';
import { ClientRow } from '../../components/client/ClientRow';
import type { Action } from '../../components/ui/Button';
import { DebouncedSearchField } from '../../components/ui/DebouncedSearchField';
import { Screen } from '../../components/ui/layout/Screen';
import { TabHeader } from '../../components/ui/layout/TabHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
import type { ClientSummary } from '../../database/repositories/clients';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { useClientListInfiniteQuery } from '../../store/queries/clientQueries';

export function ClientsScreen({ navigation }: TabScreenProps<'Clients'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isImportMenuOpen, setIsImportMenuOpen] = useState(false);
  const searchQuery = useSearchQuery(searchText);
  const query = useClientListInfiniteQuery(searchQuery);
  const refresh = useSyncRefresh();

  const openClient = useCallback(
    ({ id }: ClientSummary) => navigation.navigate('ClientCard', { clientId: id }),
    [navigation],
  );
  const renderClient = useCallback(
    (client: ClientSummary) => <ClientRow client={client} onPress={openClient} />,
    [openClient],
  );
  const openImportMenu = (): void => setIsImportMenuOpen(true);
  const addAction: Action = {
    label: t('clients.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('ClientEditor'),
  };

  const header = (
    <TabHeader
      title={t('labels.tab.Clients')}
      action={{ label: t('dataTransfer.import.title'), onPress: openImportMenu }}
    >
      <DebouncedSearchField
        placeholder={t('clients.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
    </TabHeader>
  );

  return (
    <Screen header={header} addAction={{ ...addAction, label: t('clients.editor.newTitle') }}>
      <PagedList
        query={query}
        layout="grouped"
        renderItem={renderClient}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title={t('clients.empty.title')}
            message={t('clients.empty.message')}
            action={addAction}
            secondaryAction={{ label: t('clients.import.title'), onPress: openImportMenu }}
          />
        }
        isSearching={searchQuery.length > 0}
        onRefresh={refresh}
      />
      {isImportMenuOpen && <ClientImportMenu onClose={() => setIsImportMenuOpen(false)} />}
    </Screen>
  );
}
