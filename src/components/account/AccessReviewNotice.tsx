import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChoose } from '../../context/DialogContext';
import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useWorkspaceActions } from '../../hooks/account/useWorkspaceActions';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Notice } from '../ui/Notice';

/** A restored backup may bring back a removed member or device, so the owner checks both lists. */
export function AccessReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choose = useChoose();
  const isOwner = useIsOwner();
  const { needsReview } = useWorkspace();
  const { updateWorkspace } = useWorkspaceActions();

  const review = useAsyncAction(async () => {
    const choice = await choose({
      title: t('account.review.title'),
      message: t('account.review.message'),
      choices: [
        { value: 'Members', label: t('account.review.members'), variant: 'tonal' },
        { value: 'Devices', label: t('account.review.devices'), variant: 'tonal' },
        { value: 'confirm', label: t('account.review.confirm') },
      ],
    });
    if (choice === 'confirm') await updateWorkspace({ needsReview: false });
    else if (choice !== null) navigation.navigate(choice);
  });

  if (!isOwner || !needsReview) return null;
  return (
    <Notice
      tone="warning"
      icon="backup-restore"
      title={t('account.notices.review.title')}
      message={t('account.notices.review.message')}
      onPress={review.run}
    />
  );
}
