import { AccountRows, Screen } from '../../components';

export function CartScreen() {
  return (
    <Screen title="Cart">
      <AccountRows />
    </Screen>
  );
}
