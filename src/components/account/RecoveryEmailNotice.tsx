import { useNavigation } from '@react-navigation/native';
import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateAccountState } from '../../services/account/accountState';
import { useWorkspaceHasOrdersQuery } from '../../store/queries/syncQueries';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';

const DISMISSAL_DURATION_DAYS = 14;

export function RecoveryEmailNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { access, email, emailOfferDismissedAt } = useAppSelector((state) => state.account);
  const isDismissed =
    emailOfferDismissedAt !== null &&
    isFuture(addDays(emailOfferDismissedAt, DISMISSAL_DURATION_DAYS));
  const isHidden = access !== 'granted' || email !== null || isDismissed;
  const { data: hasOrders } = useWorkspaceHasOrdersQuery(undefined, { skip: isHidden });
  const dismiss = useAsyncAction(() =>
    updateAccountState(runtime, { emailOfferDismissedAt: new Date().toISOString() }),
  );

  if (isHidden || !hasOrders) return null;
  return (
    <Notice
      icon="shield-alert-outline"
      message={t('account.notices.email.message')}
      action={{
        label: t('account.notices.email.action'),
        onPress: () => navigation.navigate('RecoveryEmail'),
      }}
      trailing={
        <IconButton
          icon="close"
          color="onPrimaryTint"
          label={t('account.notices.email.dismiss')}
          onPress={dismiss.run}
        />
      }
    />
  );
}
