import { createMMKV } from 'react-native-mmkv';

// Plain text on disk. Both native projects keep its default folder out of backups.
const mmkv = createMMKV({ id: 'otobanko' });

export const storage = {
  getItem: key => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: key => mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
};
