import { SettingsScreen } from '../screens/centre-console/SettingsScreen';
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
  return (
    <Tab.Navigator {...tabProps}>
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
