import { AccountRows, Screen } from '../../components';

export function OrderScreen() {
  return (
    <Screen back title="Order">
      <AccountRows />
    </Screen>
  );
}
