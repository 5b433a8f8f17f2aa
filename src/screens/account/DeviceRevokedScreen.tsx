import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ActionBar } from '../../components/ui/layout/ActionBar';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { EmptyState } from '../../components/ui/state/EmptyState';
import { useRuntime } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { resetDeviceData } from '../../services/account/accountState';

export function DeviceRevokedScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const dismiss = useAsyncAction(() => resetDeviceData(runtime));

  const footer = (
    <ActionBar>
      <Button label={t('common.continue')} onPress={dismiss.run} />
    </ActionBar>
  );

  return (
    <Screen
      header={<StackHeader backKind="none" title={t('account.settings.title')} />}
      footer={footer}
    >
      <ScrollContent>
        <EmptyState
          icon="cellphone-remove"
          tone="neutral"
          title={t('account.revoked.title')}
          message={t('account.revoked.message')}
        />
      </ScrollContent>
    </Screen>
  );
}
