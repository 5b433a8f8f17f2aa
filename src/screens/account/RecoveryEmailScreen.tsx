import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmailCodeSheet } from '../../components/account/EmailCodeSheet';
import { EmailField } from '../../components/account/EmailField';
import { OfflineNotice } from '../../components/sync/OfflineNotice';
import { Card } from '../../components/ui/Card';
import { FormScreen } from '../../components/ui/form/FormScreen';
import { Notice } from '../../components/ui/Notice';
import { useRuntime } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { useEmailForm } from '../../hooks/account/useEmailForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { confirmEmail } from '../../services/account/recoveryEmail';
import type { EmailConfirmation } from '../../services/api/types';

export function RecoveryEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = useToast();
  const confirmedEmail = useAppSelector((state) => state.account.email);
  const { form, pendingEmail, clearPendingEmail } = useEmailForm();

  async function handleConfirm(confirmation: EmailConfirmation): Promise<void> {
    await confirmEmail(runtime, confirmation);
    clearPendingEmail();
    form.resetForm();
    showToast(t('account.recoveryEmail.confirmed'));
  }

  return (
    <FormScreen
      form={form}
      backKind="back"
      title={t('account.recoveryEmail.title')}
      submitLabel={t('account.emailCode.send')}
    >
      {confirmedEmail === null ? (
        <Notice
          tone="warning"
          icon="shield-alert-outline"
          title={t('account.recoveryEmail.missingTitle')}
          message={t('account.recoveryEmail.missingMessage')}
        />
      ) : (
        <Notice
          tone="success"
          icon="shield-check-outline"
          title={confirmedEmail}
          message={t('account.recoveryEmail.confirmedMessage')}
        />
      )}
      <Card>
        <EmailField
          label={confirmedEmail === null ? undefined : t('account.recoveryEmail.newEmail')}
          hint={t('account.recoveryEmail.hint')}
        />
      </Card>
      <OfflineNotice message={t('account.needsInternet')} />
      {pendingEmail !== null && (
        <EmailCodeSheet
          email={pendingEmail}
          onConfirm={handleConfirm}
          onClose={clearPendingEmail}
        />
      )}
    </FormScreen>
  );
}
