import { AccountScreen } from '../screens/account/AccountScreen';
import { MembersScreen } from '../screens/admin-console/MembersScreen';
import { QueueScreen } from '../screens/admin-console/QueueScreen';
import { ReviewScreen } from '../screens/admin-console/ReviewScreen';
import { useBusinessCounts } from '../screens/admin-console/useBusinesses';
import { Stack, stackProps, Tab, tabProps } from './navigators';

export function AdminNavigator() {
  return (
    <Stack.Navigator {...stackProps}>
      <Stack.Screen name="Tabs" component={AdminTabs} />
      <Stack.Screen name="Review" component={ReviewScreen} />
    </Stack.Navigator>
  );
}

function AdminTabs() {
  const counts = useBusinessCounts();
  return (
    <Tab.Navigator {...tabProps}>
      <Tab.Screen
        name="Queue"
        component={QueueScreen}
        options={{ tabBarBadge: counts?.pending }}
      />
      <Tab.Screen name="Members" component={MembersScreen} />
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
