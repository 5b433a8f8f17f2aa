import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { emailCodeSchema } from '../../domain/forms/accountForms';
import { useAccountForm } from '../../hooks/account/useAccountForm';
import { useSendEmailCode } from '../../hooks/account/useSendEmailCode';
import type { EmailCodePrompt } from '../../hooks/account/useWorkspaceCreation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/form/FormSheet';
import { LinkButton } from '../ui/LinkButton';
import { CodeField } from './CodeField';

export function EmailCodeSheet({ email, onConfirm, onClose }: EmailCodePrompt): ReactElement {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const sendEmailCode = useSendEmailCode();
  const form = useAccountForm({
    initialValues: { code: '' },
    schema: emailCodeSchema,
    onSubmit: ({ code }) => onConfirm({ email, code }),
  });
  const resend = useAsyncAction(async () => {
    await sendEmailCode(email);
    form.resetForm();
    showToast(t('account.emailCode.resent'));
  });

  return (
    <FormSheet
      form={form}
      title={t('account.emailCode.title')}
      submitLabel={t('account.emailCode.confirm')}
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t('account.emailCode.sent', { email })}</AppText>
      <CodeField
        autoFocus
        name="code"
        label={t('account.fields.emailCode')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <LinkButton
        isCentered
        label={t('account.emailCode.resend')}
        disabled={resend.isRunning}
        onPress={resend.run}
      />
    </FormSheet>
  );
}
