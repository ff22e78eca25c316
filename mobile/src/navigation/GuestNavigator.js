import { ApplyScreen } from '../screens/membership/ApplyScreen';
import { CodeScreen } from '../screens/welcome/CodeScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { Stack, stackProps } from './navigators';

export function GuestNavigator() {
  return (
    <Stack.Navigator {...stackProps}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Apply" component={ApplyScreen} />
    </Stack.Navigator>
  );
}
