import { AccountRows, Screen } from '../../components';

export function AddressesScreen() {
  return (
    <Screen back title="Addresses">
      <AccountRows />
    </Screen>
  );
}
