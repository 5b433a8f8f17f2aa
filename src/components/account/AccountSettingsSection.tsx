import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountRemoval } from '../../hooks/account/useAccountRemoval';
import { useAppSelector } from '../../hooks/useAppSelector';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { RejoinNotice } from './RejoinNotice';
import { SignOutSheet } from './SignOutSheet';

export function AccountSettingsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email, access } = useAppSelector((state) => state.account);
  const { leave, deletion } = useAccountRemoval();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  // The session of an unrecognized device belongs to another account, or to none.
  const isDisabled = access !== 'granted' || leave.isRunning || deletion.isRunning;

  return (
    <>
      <SectionHeader title={t('account.settings.title')} />
      <RejoinNotice />
      <RowGroup>
        <ListRow
          hasChevron
          icon="email-outline"
          title={t('account.recoveryEmail.title')}
          subtitle={email ?? t('account.settings.emailMissing')}
          disabled={isDisabled}
          onPress={() => navigation.navigate('RecoveryEmail')}
        />
        <ListRow
          hasChevron
          icon="cellphone"
          title={t('account.devices.title')}
          subtitle={t('account.settings.devicesHint')}
          disabled={isDisabled}
          onPress={() => navigation.navigate('Devices')}
        />
        <ListRow
          icon="logout"
          title={t('account.signOut.action')}
          onPress={() => setIsSignOutOpen(true)}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="account-arrow-right-outline"
          titleColor="danger"
          title={t('account.leave.action')}
          disabled={isDisabled}
          onPress={leave.run}
        />
        <ListRow
          icon="delete-outline"
          titleColor="danger"
          title={t('account.deletion.action')}
          disabled={isDisabled}
          onPress={deletion.run}
        />
      </RowGroup>
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
