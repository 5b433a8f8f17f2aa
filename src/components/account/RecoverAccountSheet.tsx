import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../context/RuntimeContext';
import { useEmailForm } from '../../hooks/account/useEmailForm';
import { useAppSelector } from '../../hooks/useAppSelector';
import { recoverAccount } from '../../services/account/recoveryEmail';
import type { EmailConfirmation } from '../../services/api/types';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/form/FormSheet';
import { EmailCodeSheet } from './EmailCodeSheet';
import { EmailField } from './EmailField';

interface RecoverAccountSheetProps {
  onClose: () => void;
}

export function RecoverAccountSheet({ onClose }: RecoverAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const knownEmail = useAppSelector((state) => state.account.email);
  const { form, pendingEmail, clearPendingEmail } = useEmailForm(knownEmail ?? '');

  async function handleConfirm(confirmation: EmailConfirmation): Promise<void> {
    await recoverAccount(runtime, confirmation);
    onClose();
  }

  if (pendingEmail !== null) {
    return (
      <EmailCodeSheet email={pendingEmail} onConfirm={handleConfirm} onClose={clearPendingEmail} />
    );
  }
  return (
    <FormSheet
      form={form}
      title={t('account.recovery.title')}
      submitLabel={t('account.emailCode.send')}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('account.recovery.message')}</AppText>
      <EmailField />
    </FormSheet>
  );
}
