import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkspaceActions } from '../../hooks/account/useWorkspaceActions';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';

/** A restored server has forgotten the removals and revocations made after its backup. */
export function RestoreReviewCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { updateWorkspace } = useWorkspaceActions();
  const completeReview = useAsyncAction(() => updateWorkspace({ needsReview: false }));

  return (
    <Card>
      <Notice
        tone="warning"
        icon="shield-alert-outline"
        title={t('account.notices.review.title')}
        message={t('settings.review.message')}
      />
      <ButtonRow>
        <Button
          isCompact
          variant="tonal"
          icon="cellphone"
          label={t('settings.review.devices')}
          onPress={() => navigation.navigate('Devices')}
        />
        <Button
          isCompact
          variant="tonal"
          icon="check"
          label={t('settings.review.confirm')}
          disabled={!isOnline}
          isLoading={completeReview.isRunning}
          onPress={completeReview.run}
        />
      </ButtonRow>
    </Card>
  );
}
