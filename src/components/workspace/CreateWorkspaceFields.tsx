import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppSelector';
import { EmailField } from '../account/EmailField';
import { TextField } from '../ui/form/TextField';
import { Notice } from '../ui/Notice';
import { CurrencyField } from './CurrencyField';
import { DisplayNameField } from './DisplayNameField';

export function CreateWorkspaceFields(): ReactElement {
  const { t } = useTranslation();
  const confirmedEmail = useAppSelector((state) => state.account.email);

  return (
    <>
      <TextField
        name="name"
        icon="storefront-outline"
        label={t('account.fields.workspaceName')}
        hint={t('account.fields.workspaceNameHint')}
      />
      <DisplayNameField />
      <CurrencyField />
      {confirmedEmail === null ? (
        <EmailField hint={t('account.fields.emailHint')} />
      ) : (
        <Notice
          tone="success"
          icon="shield-check-outline"
          title={t('account.recoveryEmail.confirmed')}
          message={confirmedEmail}
        />
      )}
    </>
  );
}
