import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ClientsScreen } from '../screens/client/ClientsScreen';
import { FinancesScreen } from '../screens/finance/FinancesScreen';
import { OrdersScreen } from '../screens/order/OrdersScreen';
import { PartsScreen } from '../screens/part/PartsScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabParamList } from './routes';
import { renderScreenLayout } from './screenLayout';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function AppTabs(): ReactElement {
  return (
    <Tab.Navigator
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      <Tab.Screen name="Clients" component={ClientsScreen} />
      <Tab.Screen name="Parts" component={PartsScreen} />
      <Tab.Screen name="Finances" component={FinancesScreen} />
    </Tab.Navigator>
  );
}
