import { AccountRows, Screen } from '../../components';

export function OrdersScreen() {
  return (
    <Screen title="Orders">
      <AccountRows />
    </Screen>
  );
}
