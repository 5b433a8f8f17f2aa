import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ReminderScheduler } from '../components/reminder/ReminderScheduler';
import { QueryCacheProvider } from '../context/QueryCacheProvider';
import { useAutomaticSync } from '../hooks/sync/useAutomaticSync';
import { useAppSelector } from '../hooks/useAppSelector';
import { selectAccountStage } from '../store/accountSlice';
import { useNavigationTheme } from '../theme/useNavigationTheme';
import { AccountStack } from './AccountStack';
import { AppStack } from './AppStack';
import { navigationRef } from './navigationRef';

export function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const stage = useAppSelector(selectAccountStage);
  useAutomaticSync();

  // With a container of its own, `navigationRef` is ready only while its routes exist.
  if (stage !== 'ready') {
    return (
      <NavigationContainer key="account" theme={theme}>
        <AccountStack stage={stage} />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer key="workspace" ref={navigationRef} theme={theme}>
      <AppStack />
      <QueryCacheProvider>
        <ReminderScheduler />
      </QueryCacheProvider>
    </NavigationContainer>
  );
}
