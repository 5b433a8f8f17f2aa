import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClientImportMenu } from '../../components/client/ClientImportMenu';
import { ClientRow } from '../../components/client/ClientRow';
import type { Action } from '../../components/ui/Button';
import { Screen } from '../../components/ui/layout/Screen';
import { TabHeader } from '../../components/ui/layout/TabHeader';
import { SearchField } from '../../components/ui/SearchField';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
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
      <SearchField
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
        renderItem={(client) => (
          <ClientRow
            client={client}
            onPress={() => navigation.navigate('ClientCard', { clientId: client.id })}
          />
        )}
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
