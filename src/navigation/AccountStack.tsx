import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { DeviceRevokedScreen } from '../screens/account/DeviceRevokedScreen';
import { MemberRemovedScreen } from '../screens/account/MemberRemovedScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { WorkspaceSetupScreen } from '../screens/account/WorkspaceSetupScreen';
import { FirstSyncScreen } from '../screens/sync/FirstSyncScreen';
import type { AccountStage } from '../store/accountSlice';
import { renderScreenLayout } from './screenLayout';

type Stage = Exclude<AccountStage, 'ready'>;

interface AccountStackProps {
  stage: Stage;
}

const SCREEN_BY_STAGE: Record<Stage, ComponentType> = {
  signedOut: SignInScreen,
  workspaceSetup: WorkspaceSetupScreen,
  firstSync: FirstSyncScreen,
  memberRemoved: MemberRemovedScreen,
  deviceRevoked: DeviceRevokedScreen,
};

const Stack = createNativeStackNavigator<Record<Stage, undefined>>();

/** The screens outside a workspace. The account's state selects one; none navigates to another. */
export function AccountStack({ stage }: AccountStackProps): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation: 'fade' }}
    >
      <Stack.Screen name={stage} component={SCREEN_BY_STAGE[stage]} />
    </Stack.Navigator>
  );
}
