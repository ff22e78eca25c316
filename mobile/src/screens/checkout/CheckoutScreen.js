import { AccountRows, Screen } from '../../components';

export function CheckoutScreen() {
  return (
    <Screen back title="Checkout">
      <AccountRows />
    </Screen>
  );
}
