import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsyncedChangesWarning } from '../../components/sync/UnsyncedChangesWarning';
import { Button } from '../../components/ui/Button';
import { ActionBar } from '../../components/ui/layout/ActionBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { useRuntime } from '../../context/RuntimeContext';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { eraseWorkspace } from '../../services/account/signOut';

export function MemberRemovedScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { name } = useWorkspace();
  const { unsyncedCount } = useSyncSummary();
  const erase = useAsyncAction(() => eraseWorkspace(runtime));

  const footer = (
    <ActionBar>
      <Button label={t('account.removed.erase')} isLoading={erase.isRunning} onPress={erase.run} />
    </ActionBar>
  );

  return (
    <Screen header={<StackHeader backKind="none" title={name} />} footer={footer}>
      <ScrollContent>
        <EmptyState
          isCompact={unsyncedCount > 0}
          icon="account-remove-outline"
          tone="neutral"
          title={t('account.removed.title')}
          message={t('account.removed.message')}
        />
        <UnsyncedChangesWarning />
      </ScrollContent>
    </Screen>
  );
}
