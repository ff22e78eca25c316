import { storage } from '../../mobile/src/device/storage';

// Under Jest MMKV keeps its values in memory, but it still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));

afterEach(() => storage.keys().forEach(storage.removeItem));

test('reads back what was written, empty text too', () => {
  storage.setItem('name', 'Işık İnşaat');
  storage.setItem('note', '');

  expect(storage.getItem('name')).toBe('Işık İnşaat');
  expect(storage.getItem('note')).toBe('');
});

test('a removed key reads null and leaves the others', () => {
  storage.setItem('cart', '[]');
  storage.setItem('session', '{}');
  storage.removeItem('session');

  expect(storage.getItem('session')).toBeNull();
  expect(storage.keys()).toEqual(['cart']);
});
