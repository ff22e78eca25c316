import { NavigationContainer } from '@react-navigation/native';
import { useIsRestoring, useQuery } from '@tanstack/react-query';
import { StatusBar } from 'react-native';
import { useProfileQuery } from '../auth/useProfileQuery';
import { useProfile, useToast } from '../hooks';
import { navigationTheme } from '../theme';
import { AdminNavigator } from './AdminNavigator';
import { ApplicantNavigator } from './ApplicantNavigator';
import { GuestNavigator } from './GuestNavigator';
import { MemberNavigator } from './MemberNavigator';
import { StaffNavigator } from './StaffNavigator';

const NAVIGATORS = {
  guest: GuestNavigator,
  applicant: ApplicantNavigator,
  member: MemberNavigator,
  centre_staff: StaffNavigator,
  admin: AdminNavigator,
};

function standingOf(profile) {
  if (!profile) return 'guest';
  if (!profile.business) return profile.user.role;
  return profile.business.status === 'approved' ? 'member' : 'applicant';
}

export function RootNavigator() {
  const standing = standingOf(useProfile());
  const Navigator = NAVIGATORS[standing];
  const toast = useToast();
  useQuery(useProfileQuery());

  // The cache is back within a frame, and then saved screens open with no spinner.
  if (useIsRestoring()) return null;

  return (
    <NavigationContainer
      key={standing}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={toast.hideAction}
    >
      <StatusBar barStyle="dark-content" />
      <Navigator />
    </NavigationContainer>
  );
}
