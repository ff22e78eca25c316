/** JSON values under one owner's prefix: a user's id, or "device". */
export function createScopedStorage(storage, owner) {
  const prefix = `${owner}/`;
  let isOpen = true;
  return {
    read: name => JSON.parse(storage.getItem(prefix + name)),
    write(name, value) {
      if (isOpen) storage.setItem(prefix + name, JSON.stringify(value ?? null));
    },
    remove(name) {
      if (isOpen) storage.removeItem(prefix + name);
    },
    clear() {
      for (const key of storage.keys()) {
        if (key.startsWith(prefix)) storage.removeItem(key);
      }
    },
    /** A reply that arrives after its user has left must write nothing. */
    close() {
      isOpen = false;
    },
  };
}
