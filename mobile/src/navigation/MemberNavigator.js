import {
  CartProvider,
  useCartSize,
  useUnconfirmedOrders,
} from '../cart/CartProvider';
import { useProfile } from '../hooks';
import { AccountScreen } from '../screens/account/AccountScreen';
import { AddressesScreen } from '../screens/account/AddressesScreen';
import { SubUsersScreen } from '../screens/account/SubUsersScreen';
import { CartScreen } from '../screens/cart/CartScreen';
import { CentresScreen } from '../screens/centres/CentresScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { PaymentScreen } from '../screens/checkout/PaymentScreen';
import { OrderScreen } from '../screens/orders/OrderScreen';
import { OrdersScreen } from '../screens/orders/OrdersScreen';
import { useOrdersAtHand } from '../screens/orders/useOrders';
import { SearchScreen } from '../screens/search/SearchScreen';
import { Stack, stackProps, Tab, tabProps } from './navigators';

export function MemberNavigator() {
  const isMain = useProfile().user.role === 'main';
  return (
    <CartProvider>
      <Stack.Navigator {...stackProps}>
        <Stack.Screen name="Tabs" component={MemberTabs} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen
          name="Payment"
          component={PaymentScreen}
          options={{ gestureEnabled: false }}
        />
        <Stack.Screen name="Order" component={OrderScreen} />
        <Stack.Screen name="Addresses" component={AddressesScreen} />
        {isMain && <Stack.Screen name="SubUsers" component={SubUsersScreen} />}
      </Stack.Navigator>
    </CartProvider>
  );
}

function MemberTabs() {
  const { user, approvedCentres } = useProfile();
  const isMain = user.role === 'main';
  const cartSize = useCartSize();
  const hasUnconfirmed = useUnconfirmedOrders().length > 0;
  const home = isMain && approvedCentres.length === 0 ? 'Centres' : 'Search';
  useOrdersAtHand();
  return (
    <Tab.Navigator
      {...tabProps}
      initialRouteName={hasUnconfirmed ? 'Cart' : home}
    >
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen
        name="Cart"
        component={CartScreen}
        options={{ tabBarBadge: cartSize }}
      />
      <Tab.Screen name="Orders" component={OrdersScreen} />
      {isMain && <Tab.Screen name="Centres" component={CentresScreen} />}
      <Tab.Screen name="Account" component={AccountScreen} />
    </Tab.Navigator>
  );
}
