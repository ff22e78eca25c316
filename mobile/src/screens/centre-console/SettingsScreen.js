import { AccountRows, Screen } from '../../components';

export function SettingsScreen() {
  return (
    <Screen title="Settings">
      <AccountRows />
    </Screen>
  );
}
