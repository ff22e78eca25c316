import { AccountRows, Screen } from '../../components';

export function ApplyScreen() {
  return (
    <Screen back title="Apply">
      <AccountRows />
    </Screen>
  );
}
