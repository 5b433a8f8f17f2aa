import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartActionBar } from '../../components/part/PartActionBar';
import { PartSummary } from '../../components/part/PartSummary';
import { StockLogRow } from '../../components/part/StockLogRow';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { PagedList } from '../../components/ui/state/PagedList';
import { QueryView } from '../../components/ui/state/QueryView';
import { useConfirm } from '../../context/DialogContext';
import { useSyncRefresh } from '../../hooks/sync/useSyncRefresh';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import type { StackScreenProps } from '../../navigation/routes';
import { usePartQuery, useStockLogInfiniteQuery } from '../../store/queries/partQueries';

export function PartCardScreen({ route, navigation }: StackScreenProps<'PartCard'>): ReactElement {
  const { partId } = route.params;
  const { t } = useTranslation();
  const refresh = useSyncRefresh();
  const requestConfirmation = useConfirm();
  const deletePart = useRecordDeletion('parts', {
    message: t('parts.card.deletedToast'),
    onDeleted: navigation.goBack,
  });
  const partQuery = usePartQuery(partId);
  const stockLogQuery = useStockLogInfiniteQuery(partId);

  async function handleDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('parts.card.deleteTitle'),
      message: t('parts.card.deletedMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deletePart(partId);
  }

  const headerButtons = partQuery.data?.deleted === false && (
    <>
      <IconButton icon="delete-outline" label={t('parts.card.delete')} onPress={handleDelete} />
      <IconButton
        icon="pencil-outline"
        label={t('parts.editor.editTitle')}
        onPress={() => navigation.navigate('PartEditor', { partId })}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title={t('parts.card.title')} trailing={headerButtons} />}
      footer={partQuery.data && <PartActionBar part={partQuery.data} />}
    >
      <QueryView query={partQuery}>
        {(part) => (
          <PagedList
            query={stockLogQuery}
            layout="grouped"
            header={
              <>
                <PartSummary part={part} />
                <SectionHeader title={t('parts.log.title')} />
              </>
            }
            renderItem={(entry) => <StockLogRow entry={entry} />}
            empty={
              <EmptyState
                isCompact
                icon="swap-vertical"
                title={t('parts.log.emptyTitle')}
                message={t('parts.log.emptyMessage')}
              />
            }
            onRefresh={refresh}
          />
        )}
      </QueryView>
    </Screen>
  );
}
