import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/DialogContext';
import { useRuntime } from '../../context/RuntimeContext';
import type { CreateWorkspaceOutput } from '../../domain/forms/accountForms';
import { confirmEmail, recoverAccount } from '../../services/account/recoveryEmail';
import { createWorkspace } from '../../services/account/workspaceSetup';
import { hasErrorCode } from '../../services/api/apiError';
import type { CreateWorkspaceRequest, EmailConfirmation } from '../../services/api/types';
import { useAppSelector } from '../useAppSelector';
import { useSendEmailCode } from './useSendEmailCode';

interface PendingCreation {
  email: string;
  request: CreateWorkspaceRequest;
}

export interface EmailCodePrompt {
  email: string;
  onConfirm: (confirmation: EmailConfirmation) => Promise<void>;
  onClose: () => void;
}

interface WorkspaceCreation {
  startCreation: (output: CreateWorkspaceOutput) => Promise<void>;
  /** Set while the creation waits for the code that confirms the recovery address. */
  codePrompt: EmailCodePrompt | null;
}

export function useWorkspaceCreation(): WorkspaceCreation {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirm();
  const sendEmailCode = useSendEmailCode();
  const confirmedEmail = useAppSelector((state) => state.account.email);
  const [pendingCreation, setPendingCreation] = useState<PendingCreation | null>(null);

  async function createWithoutEmail(
    request: CreateWorkspaceRequest,
    title: string,
    cancelLabel?: string,
  ): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('account.setup.noEmail.message'),
      confirmLabel: t('account.setup.noEmail.confirm'),
      cancelLabel,
    });
    if (isConfirmed) await createWorkspace(runtime, request);
  }

  async function startCreation({
    email,
    name,
    displayName,
    currency,
  }: CreateWorkspaceOutput): Promise<void> {
    const request = { name, displayName, currency };
    if (confirmedEmail !== null) return createWorkspace(runtime, request);
    if (email === null) {
      return createWithoutEmail(
        request,
        t('account.setup.noEmail.title'),
        t('account.setup.noEmail.cancel'),
      );
    }
    try {
      await sendEmailCode(email);
      setPendingCreation({ email, request });
    } catch (error) {
      if (!hasErrorCode(error, 'mail_not_configured')) throw error;
      await createWithoutEmail(request, t('account.setup.mailNotConfigured'));
    }
  }

  async function offerExistingAccount(confirmation: EmailConfirmation): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('account.emailCode.inUse.title'),
      message: t('account.emailCode.inUse.message'),
      confirmLabel: t('account.emailCode.inUse.confirm'),
    });
    if (isConfirmed) await recoverAccount(runtime, confirmation);
    setPendingCreation(null);
  }

  async function finishCreation(
    request: CreateWorkspaceRequest,
    confirmation: EmailConfirmation,
  ): Promise<void> {
    try {
      await confirmEmail(runtime, confirmation);
    } catch (error) {
      if (hasErrorCode(error, 'email_in_use')) return offerExistingAccount(confirmation);
      throw error;
    }
    // The code is spent, so after a failure the user retries from the form.
    await createWorkspace(runtime, request).finally(() => setPendingCreation(null));
  }

  return {
    startCreation,
    codePrompt: pendingCreation && {
      email: pendingCreation.email,
      onConfirm: (confirmation) => finishCreation(pendingCreation.request, confirmation),
      onClose: () => setPendingCreation(null),
    },
  };
}
