import { AccountRows, Screen } from '../../components';

export function CentresScreen() {
  return (
    <Screen title="Centres">
      <AccountRows />
    </Screen>
  );
}
