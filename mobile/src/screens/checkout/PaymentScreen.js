import { AccountRows, Screen } from '../../components';

export function PaymentScreen() {
  return (
    <Screen back title="Payment">
      <AccountRows />
    </Screen>
  );
}
