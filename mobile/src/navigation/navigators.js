import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { TabBar } from './TabBar';

export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

// Each screen draws its own header, through <Screen>.
export const stackProps = { screenOptions: { headerShown: false } };
export const tabProps = {
  ...stackProps,
  tabBar: props => <TabBar {...props} />,
};
