import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../../hooks/account/useSignOut';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useAppSelector } from '../../hooks/useAppSelector';
import { UnsyncedChangesWarning } from '../sync/UnsyncedChangesWarning';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/overlay/Sheet';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { email, access } = useAppSelector((state) => state.account);
  const [isRevokeChecked, setIsRevokeChecked] = useState(true);
  const hasAccess = access === 'granted';
  const canRevokeDevice = email !== null && hasAccess && isOnline;
  const shouldRevokeDevice = canRevokeDevice && isRevokeChecked;
  const signOut = useSignOut({ shouldRevokeDevice });

  const footer = (
    <Button
      variant="danger"
      label={t('account.signOut.confirm')}
      isLoading={signOut.isRunning}
      onPress={signOut.run}
    />
  );

  return (
    <Sheet title={t('account.signOut.title')} footer={footer} onClose={onClose}>
      <UnsyncedChangesWarning />
      {hasAccess ? (
        <AppText color="textSecondary">
          {t('account.signOut.message')}{' '}
          {shouldRevokeDevice
            ? t('account.signOut.revokeHint', { email })
            : t('account.signOut.sameAccount')}
        </AppText>
      ) : (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={t('account.signOut.unrecognized')}
        />
      )}
      {canRevokeDevice && (
        <CheckboxRow
          title={t('account.signOut.revoke')}
          isChecked={isRevokeChecked}
          onChange={setIsRevokeChecked}
        />
      )}
    </Sheet>
  );
}
