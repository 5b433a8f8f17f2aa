import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactChecklist } from '../../components/client/ContactChecklist';
import { ImportActionBar } from '../../components/dataTransfer/ImportActionBar';
import { DebouncedSearchField } from '../../components/ui/DebouncedSearchField';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { QueryView } from '../../components/ui/state/QueryView';
import { useServices } from '../../context/RuntimeContext';
import { useContactCandidates } from '../../hooks/client/useContactCandidates';
import { useRecordImport } from '../../hooks/dataTransfer/useRecordImport';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import type { StackScreenProps } from '../../navigation/routes';
import type { ContactCandidate } from '../../services/import/contactCandidates';

export function ContactImportScreen({
  navigation,
}: StackScreenProps<'ContactImport'>): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<ContactCandidate[]>([]);
  const searchQuery = useSearchQuery(searchText);
  const query = useContactCandidates();
  const recordImport = useRecordImport();
  const openSettings = useAsyncAction(() => links.openAppSettings());
  const hasCandidates = Boolean(query.data?.length);

  const header = (
    <StackHeader title={t('clients.import.fromContacts')}>
      {hasCandidates && (
        <DebouncedSearchField
          placeholder={t('clients.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </StackHeader>
  );
  const footer = hasCandidates && (
    <ImportActionBar
      label={t('clients.contacts.submit', { count: selection.length })}
      disabled={selection.length === 0}
      progress={recordImport.progress}
      onPress={() =>
        recordImport.run(
          'clients',
          selection.map(({ client }) => client),
        )
      }
    />
  );
  const deniedState = (
    <EmptyState
      icon="account-lock-outline"
      tone="warning"
      title={t('clients.contacts.denied')}
      message={t('clients.contacts.deniedHint')}
      action={{ label: t('common.openSettings'), onPress: openSettings.run }}
      secondaryAction={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
  const emptyState = (
    <EmptyState
      icon="contacts-outline"
      title={t('clients.contacts.empty')}
      message={t('clients.contacts.emptyHint')}
      action={{
        label: t('clients.import.fromFile'),
        onPress: () => navigation.replace('Import', { kind: 'clients' }),
      }}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query} notFound={deniedState}>
        {(candidates) => (
          <ContactChecklist
            candidates={candidates}
            searchQuery={searchQuery}
            selection={selection}
            onChange={setSelection}
            empty={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}
