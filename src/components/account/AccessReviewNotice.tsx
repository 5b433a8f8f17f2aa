import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../hooks/account/useIsOwner';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { Notice } from '../ui/Notice';

/** A restored backup may bring back a removed member or device, so the owner checks both lists. */
export function AccessReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const { needsReview } = useWorkspace();

  if (!isOwner || !needsReview) return null;
  return (
    <Notice
      tone="warning"
      icon="backup-restore"
      title={t('account.notices.review.title')}
      message={t('account.notices.review.message')}
      onPress={() => navigation.navigate('Members')}
    />
  );
}
