import { AccountRows, Screen } from '../../components';

export function AccountScreen() {
  return (
    <Screen title="Account">
      <AccountRows />
    </Screen>
  );
}
