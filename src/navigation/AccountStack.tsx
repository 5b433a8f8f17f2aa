/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` with `require` evaluates a screen's modules when it first opens, not at start-up. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { AccountStage } from '../store/accountSlice';
import { renderScreenLayout } from './screenLayout';

type Stage = Exclude<AccountStage, 'ready'>;

interface AccountStackProps {
  stage: Stage;
}

const SCREEN_LOADERS: Record<Stage, () => ComponentType> = {
  signedOut: () => require('../screens/account/SignInScreen').SignInScreen,
  workspaceSetup: () => require('../screens/account/WorkspaceSetupScreen').WorkspaceSetupScreen,
  firstSync: () => require('../screens/sync/FirstSyncScreen').FirstSyncScreen,
  memberRemoved: () => require('../screens/account/MemberRemovedScreen').MemberRemovedScreen,
  deviceRevoked: () => require('../screens/account/DeviceRevokedScreen').DeviceRevokedScreen,
};

const Stack = createNativeStackNavigator<Record<Stage, undefined>>();

/** The screens outside a workspace. The account's state selects one; none navigates to another. */
export function AccountStack({ stage }: AccountStackProps): ReactElement {
  return (
    <Stack.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation: 'fade' }}
    >
      <Stack.Screen name={stage} getComponent={SCREEN_LOADERS[stage]} />
    </Stack.Navigator>
  );
}
