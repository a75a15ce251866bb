import { keychain } from './keychain';

const mockStore = new Map<string, string>();
let mockWritesLeft = Infinity;

// Only the native half is replaced, so the library's own check of each key runs.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  getValueWithKeyAsync: async (key) => mockStore.get(key) ?? null,
  deleteValueWithKeyAsync: async (key) => mockStore.delete(key),
  async setValueWithKeyAsync(value, key) {
    if (mockWritesLeft-- <= 0) throw new Error('Stopped');
    const bytes = new TextEncoder().encode(value);
    if (bytes.length > 2048) throw new Error('Too large');
    mockStore.set(key, new TextDecoder().decode(bytes));
  },
}));

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG = JSON.stringify({ token: 'x'.repeat(3001), name: '👛'.repeat(900) });

beforeEach(() => {
  mockStore.clear();
  mockWritesLeft = Infinity;
});

it('keeps a sign-in over 2 KB under Firebase’s key, and leaves nothing once it is removed', async () => {
  expect(await keychain.getItem(KEY)).toBeNull();
  for (const value of [LONG, 'short', '', LONG]) {
    await keychain.setItem(KEY, value);
    expect(await keychain.getItem(KEY)).toBe(value);
  }
  await keychain.removeItem(KEY);
  expect([await keychain.getItem(KEY), mockStore.size]).toEqual([null, 0]);
});

it.each([0, 1, 8])('keeps the old sign-in when a new one stops after %i writes', async (writes) => {
  await keychain.setItem(KEY, 'old');
  mockWritesLeft = writes;
  await expect(keychain.setItem(KEY, LONG)).rejects.toThrow('Stopped');
  expect(await keychain.getItem(KEY)).toBe('old');
});
