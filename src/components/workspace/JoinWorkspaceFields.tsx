import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeField } from '../account/CodeField';
import { DisplayNameField } from './DisplayNameField';

export function JoinWorkspaceFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CodeField
        name="inviteCode"
        label={t('account.fields.inviteCode')}
        hint={t('account.fields.inviteCodeHint')}
        autoCapitalize="characters"
        autoComplete="off"
      />
      <DisplayNameField />
    </>
  );
}
