import { AccountRows, Screen } from '../../components';

export function StatusScreen() {
  return (
    <Screen title="Status">
      <AccountRows />
    </Screen>
  );
}
