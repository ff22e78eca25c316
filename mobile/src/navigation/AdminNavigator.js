import { AccountScreen } from '../screens/account/AccountScreen';
import { Stack, stackProps, Tab, tabProps } from './navigators';

export function AdminNavigator() {
  return (
    <Stack.Navigator {...stackProps}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
    </Stack.Navigator>
  );
}

function AdminTabs() {
  return (
    <Tab.Navigator {...tabProps}>
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
