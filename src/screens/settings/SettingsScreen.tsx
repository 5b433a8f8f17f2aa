import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettingsSection } from '../../components/account/AccountSettingsSection';
import { DataSection } from '../../components/settings/DataSection';
import { DeviceSection } from '../../components/settings/DeviceSection';
import { ProfileSection } from '../../components/settings/ProfileSection';
import { WorkspaceSection } from '../../components/settings/WorkspaceSection';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/layout/Screen';
import { ScrollContent } from '../../components/ui/layout/ScrollContent';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useServices } from '../../context/RuntimeContext';
import type { StackScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ScrollContent>
        <ProfileSection />
        <WorkspaceSection />
        <DeviceSection />
        <DataSection />
        <RowGroup>
          <ListRow
            hasChevron
            icon="help-circle-outline"
            title={t('help.title')}
            subtitle={t('help.description')}
            onPress={() => navigation.navigate('Help')}
          />
        </RowGroup>
        <AccountSettingsSection />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('settings.version', { version: deviceInfo.appVersion })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
