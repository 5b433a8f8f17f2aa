import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IssueAttempt } from '../../hooks/certificate/useCertificateIssue';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { EmptyState } from '../ui/state/EmptyState';

interface IssueProgressProps {
  attempt: IssueAttempt;
  onRetry: () => unknown;
}

/** Shown once the order is done, while its certificate is printed or after that has failed. */
export function IssueProgress({ attempt, onRetry }: IssueProgressProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useUnsavedChangesGuard(attempt.hasFailed && attempt.draft.signature !== null);

  if (!attempt.hasFailed) {
    return (
      <EmptyState
        icon="check"
        tone="success"
        title={t('finishOrder.issue.title')}
        message={t('finishOrder.issue.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="file-document-alert-outline"
      tone="warning"
      title={t('finishOrder.issue.failedTitle')}
      message={t('finishOrder.issue.failedMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      secondaryAction={{ label: t('certificate.backToOrder'), onPress: () => navigation.goBack() }}
    />
  );
}
