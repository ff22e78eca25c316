import { createContext, useContext } from 'react';
import { useStore } from '../hooks/useStore';
import { QueryProvider } from '../services/QueryProvider';
import { useServices } from '../services/ServicesProvider';

const ProfileContext = createContext(null);
const StorageContext = createContext(null);

/** `{user, business, centre, approvedCentres}`, or null when signed out. */
export const useProfile = () => useContext(ProfileContext);

/** The signed-in user's own storage, or the device's when signed out. */
export const useStorage = () => useContext(StorageContext);

/** Remounts all below it when the user changes, so nothing carries over. */
export function SessionProvider({ children }) {
  const { session } = useServices();
  const { profile, storage } = useStore(session);
  return (
    <ProfileContext key={profile?.user.id} value={profile}>
      <StorageContext value={storage}>
        <QueryProvider storage={storage}>{children}</QueryProvider>
      </StorageContext>
    </ProfileContext>
  );
}
