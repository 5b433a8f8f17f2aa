/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` with `require` evaluates a screen's modules when it first opens, not at start-up. */
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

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
      <Tab.Screen
        name="Orders"
        getComponent={() => require('../screens/order/OrdersScreen').OrdersScreen}
      />
      <Tab.Screen
        name="Clients"
        getComponent={() => require('../screens/client/ClientsScreen').ClientsScreen}
      />
      <Tab.Screen
        name="Parts"
        getComponent={() => require('../screens/part/PartsScreen').PartsScreen}
      />
      <Tab.Screen
        name="Finances"
        getComponent={() => require('../screens/finance/FinancesScreen').FinancesScreen}
      />
    </Tab.Navigator>
  );
}
