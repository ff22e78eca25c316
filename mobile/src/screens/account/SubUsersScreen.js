import { AccountRows, Screen } from '../../components';

export function SubUsersScreen() {
  return (
    <Screen back title="SubUsers">
      <AccountRows />
    </Screen>
  );
}
