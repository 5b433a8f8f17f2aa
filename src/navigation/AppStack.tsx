/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` with `require` evaluates a screen's modules when it first opens, not at start-up. */
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AppTabs } from './AppTabs';
import type { StackParamList } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackParamList>();

/** The screens of a user who has a workspace. Each screen draws its own header. */
export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={AppTabs} />
      <Stack.Screen
        name="OrderCard"
        getComponent={() => require('../screens/order/OrderCardScreen').OrderCardScreen}
      />
      <Stack.Screen
        name="Certificate"
        getComponent={() => require('../screens/certificate/CertificateScreen').CertificateScreen}
      />
      <Stack.Screen
        name="Estimate"
        getComponent={() => require('../screens/certificate/EstimateScreen').EstimateScreen}
      />
      <Stack.Screen
        name="PhotoViewer"
        getComponent={() => require('../screens/photo/PhotoViewerScreen').PhotoViewerScreen}
      />
      <Stack.Screen
        name="ErrorCode"
        getComponent={() => require('../screens/errorCode/ErrorCodeScreen').ErrorCodeScreen}
      />
      <Stack.Screen
        name="ClientCard"
        getComponent={() => require('../screens/client/ClientCardScreen').ClientCardScreen}
      />
      <Stack.Screen
        name="ContactImport"
        getComponent={() => require('../screens/client/ContactImportScreen').ContactImportScreen}
      />
      <Stack.Screen
        name="PartCard"
        getComponent={() => require('../screens/part/PartCardScreen').PartCardScreen}
      />
      <Stack.Screen
        name="Debts"
        getComponent={() => require('../screens/finance/DebtsScreen').DebtsScreen}
      />
      <Stack.Screen
        name="Assistant"
        getComponent={() => require('../screens/assistant/AssistantScreen').AssistantScreen}
      />
      <Stack.Screen
        name="Sync"
        getComponent={() => require('../screens/sync/SyncScreen').SyncScreen}
      />
      <Stack.Screen
        name="Settings"
        getComponent={() => require('../screens/settings/SettingsScreen').SettingsScreen}
      />
      <Stack.Screen
        name="WorkspaceSettings"
        getComponent={() =>
          require('../screens/settings/WorkspaceSettingsScreen').WorkspaceSettingsScreen
        }
      />
      <Stack.Screen
        name="CertificateHeader"
        getComponent={() =>
          require('../screens/settings/CertificateHeaderScreen').CertificateHeaderScreen
        }
      />
      <Stack.Screen
        name="Members"
        getComponent={() => require('../screens/settings/MembersScreen').MembersScreen}
      />
      <Stack.Screen
        name="Devices"
        getComponent={() => require('../screens/account/DevicesScreen').DevicesScreen}
      />
      <Stack.Screen
        name="RecoveryEmail"
        getComponent={() => require('../screens/account/RecoveryEmailScreen').RecoveryEmailScreen}
      />
      <Stack.Screen
        name="PriceList"
        getComponent={() => require('../screens/priceList/PriceListScreen').PriceListScreen}
      />
      <Stack.Screen
        name="Import"
        getComponent={() => require('../screens/dataTransfer/ImportScreen').ImportScreen}
      />
      <Stack.Screen
        name="Export"
        getComponent={() => require('../screens/dataTransfer/ExportScreen').ExportScreen}
      />
      <Stack.Screen
        name="Help"
        getComponent={() => require('../screens/help/HelpScreen').HelpScreen}
      />
      {/* Not `presentation: 'modal'`: on iOS it would cover the toasts and dialogs at the root. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen
          name="OrderEditor"
          getComponent={() => require('../screens/order/OrderEditorScreen').OrderEditorScreen}
        />
        <Stack.Screen
          name="FinishOrder"
          getComponent={() => require('../screens/order/FinishOrderScreen').FinishOrderScreen}
        />
        <Stack.Screen
          name="ClientEditor"
          getComponent={() => require('../screens/client/ClientEditorScreen').ClientEditorScreen}
        />
        <Stack.Screen
          name="PartEditor"
          getComponent={() => require('../screens/part/PartEditorScreen').PartEditorScreen}
        />
        <Stack.Screen
          name="ExpenseEditor"
          getComponent={() => require('../screens/finance/ExpenseEditorScreen').ExpenseEditorScreen}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
