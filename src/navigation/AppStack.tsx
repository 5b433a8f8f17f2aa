import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DevicesScreen } from '../screens/account/DevicesScreen';
import { RecoveryEmailScreen } from '../screens/account/RecoveryEmailScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { CertificateScreen } from '../screens/certificate/CertificateScreen';
import { EstimateScreen } from '../screens/certificate/EstimateScreen';
import { ClientCardScreen } from '../screens/client/ClientCardScreen';
import { ClientEditorScreen } from '../screens/client/ClientEditorScreen';
import { ContactImportScreen } from '../screens/client/ContactImportScreen';
import { ErrorCodeScreen } from '../screens/errorCode/ErrorCodeScreen';
import { DebtsScreen } from '../screens/finance/DebtsScreen';
import { ExpenseEditorScreen } from '../screens/finance/ExpenseEditorScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { FinishOrderScreen } from '../screens/order/FinishOrderScreen';
import { OrderCardScreen } from '../screens/order/OrderCardScreen';
import { OrderEditorScreen } from '../screens/order/OrderEditorScreen';
import { PartCardScreen } from '../screens/part/PartCardScreen';
import { PartEditorScreen } from '../screens/part/PartEditorScreen';
import { PhotoViewerScreen } from '../screens/photo/PhotoViewerScreen';
import { PriceListScreen } from '../screens/priceList/PriceListScreen';
import { CertificateHeaderScreen } from '../screens/settings/CertificateHeaderScreen';
import { MembersScreen } from '../screens/settings/MembersScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { WorkspaceSettingsScreen } from '../screens/settings/WorkspaceSettingsScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { AppTabs } from './AppTabs';
import { loadExportScreen, loadImportScreen } from './lazyScreens';
import type { StackParamList } from './routes';
import { renderScreenLayout } from './screenLayout';

const Stack = createNativeStackNavigator<StackParamList>();

/** The screens of a user who has a workspace. Each screen draws its own header. */
export function AppStack(): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={AppTabs} />
      <Stack.Screen name="OrderCard" component={OrderCardScreen} />
      <Stack.Screen name="Certificate" component={CertificateScreen} />
      <Stack.Screen name="Estimate" component={EstimateScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="ErrorCode" component={ErrorCodeScreen} />
      <Stack.Screen name="ClientCard" component={ClientCardScreen} />
      <Stack.Screen name="ContactImport" component={ContactImportScreen} />
      <Stack.Screen name="PartCard" component={PartCardScreen} />
      <Stack.Screen name="Debts" component={DebtsScreen} />
      <Stack.Screen name="Assistant" component={AssistantScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="WorkspaceSettings" component={WorkspaceSettingsScreen} />
      <Stack.Screen name="CertificateHeader" component={CertificateHeaderScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="RecoveryEmail" component={RecoveryEmailScreen} />
      <Stack.Screen name="PriceList" component={PriceListScreen} />
      <Stack.Screen name="Import" getComponent={loadImportScreen} />
      <Stack.Screen name="Export" getComponent={loadExportScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      {/* Not `presentation: 'modal'`: on iOS it would cover the toasts and dialogs at the root. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="OrderEditor" component={OrderEditorScreen} />
        <Stack.Screen name="FinishOrder" component={FinishOrderScreen} />
        <Stack.Screen name="ClientEditor" component={ClientEditorScreen} />
        <Stack.Screen name="PartEditor" component={PartEditorScreen} />
        <Stack.Screen name="ExpenseEditor" component={ExpenseEditorScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
