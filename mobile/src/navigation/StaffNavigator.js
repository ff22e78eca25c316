import { ApplicationsScreen } from '../screens/centre-console/ApplicationsScreen';
import { CentreOrdersScreen } from '../screens/centre-console/CentreOrdersScreen';
import { SettingsScreen } from '../screens/centre-console/SettingsScreen';
import { useLinkCounts } from '../screens/centre-console/useLinks';
import { useOrderCounts } from '../screens/centre-console/useOrderCounts';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { Stack, stackProps, Tab, tabProps } from './navigators';

export function StaffNavigator() {
  return (
    <Stack.Navigator {...stackProps}>
      <Stack.Screen name="Tabs" component={StaffTabs} />
      <Stack.Screen name="Order" component={OrderScreen} />
    </Stack.Navigator>
  );
}

function StaffTabs() {
  const orders = useOrderCounts();
  const links = useLinkCounts();
  return (
    <Tab.Navigator {...tabProps}>
      <Tab.Screen
        name="Orders"
        component={CentreOrdersScreen}
        options={{ tabBarBadge: orders?.submitted }}
      />
      <Tab.Screen
        name="Applications"
        component={ApplicationsScreen}
        options={{ tabBarBadge: links?.pending }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
