import { EditApplicationScreen } from '../screens/membership/EditApplicationScreen';
import { StatusScreen } from '../screens/membership/StatusScreen';
import { Stack, stackProps } from './navigators';

export function ApplicantNavigator() {
  return (
    <Stack.Navigator {...stackProps}>
      <Stack.Screen name="Status" component={StatusScreen} />
      <Stack.Screen name="EditApplication" component={EditApplicationScreen} />
    </Stack.Navigator>
  );
}
