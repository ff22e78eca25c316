import { useCallback, useRef, useState } from 'react';
import { useStorage } from '../auth/SessionProvider';

/** `useState` that survives a restart. Setting null brings `initial` back. */
export function useStoredState(name, initial) {
  const storage = useStorage();
  const [stored, setStored] = useState(() => storage.read(name));
  const { current: fallback } = useRef(initial);

  const set = useCallback(
    change => {
      const next =
        typeof change === 'function'
          ? change(storage.read(name) ?? fallback)
          : change;
      storage.write(name, next);
      setStored(next);
    },
    [storage, name, fallback],
  );

  return [stored ?? fallback, set];
}
