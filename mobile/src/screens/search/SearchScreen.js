import { AccountRows, Screen } from '../../components';

export function SearchScreen() {
  return (
    <Screen title="Search">
      <AccountRows />
    </Screen>
  );
}
