import { createScopedStorage } from '../storage/scopedStorage';
import { createStore } from '../utils/store';

/**
 * Who is signed in on this phone. `storage` in its state belongs to that user,
 * or to the device while nobody is.
 */
export function createSession(rawStorage, deviceStorage) {
  const storageOf = profile =>
    profile ? createScopedStorage(rawStorage, profile.user.id) : deviceStorage;

  const saved = deviceStorage.read('session') ?? {
    tokens: null,
    profile: null,
  };
  const store = createStore({
    ...saved,
    storage: storageOf(saved.profile),
    expiredEmail: null,
  });

  function update(change) {
    const { tokens, profile } = { ...store.get(), ...change };
    deviceStorage.write('session', { tokens, profile });
    store.set(change);
  }

  function end(expiredEmail) {
    store.get().storage.close();
    update({
      tokens: null,
      profile: null,
      storage: deviceStorage,
      expiredEmail,
    });
  }

  const userId = () => store.get().profile?.user.id;

  return {
    get: store.get,
    subscribe: store.subscribe,
    userId,
    setTokens: tokens => update({ tokens }),

    /** Takes the reply to a sign-in or to a new application. */
    start({ accessToken, refreshToken, ...profile }) {
      update({
        tokens: { userId: profile.user.id, accessToken, refreshToken },
        profile,
        storage: storageOf(profile),
        expiredEmail: null,
      });
    },

    setProfile(profile) {
      if (profile.user.id === userId()) update({ profile });
    },

    /** The server ended the session. The user's cart waits for their return. */
    expire() {
      if (userId()) end(store.get().profile.user.email);
    },

    /** The user left, and nothing of theirs stays on the phone. */
    forget() {
      if (!userId()) return;
      store.get().storage.clear();
      end(null);
    },
  };
}
