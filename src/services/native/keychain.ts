import * as SecureStore from 'expo-secure-store';

// SecureStore may refuse a value over 2 KB, and a Firebase sign-in is about that long.
const PIECE = /[^]{1,500}/gu;
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const safeKey = (key: string) => key.replace(/[^\w.-]/g, '_');

async function pieceKeysOf(key: string): Promise<string[]> {
  const index = await SecureStore.getItemAsync(safeKey(key), OPTIONS);
  return index ? index.split(' ').map((suffix) => safeKey(key) + suffix) : [];
}

const removeAll = (keys: string[]) =>
  Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));

/** The Keychain or Keystore, in the shape that Firebase Auth stores its sign-in through. */
export const keychain = {
  async getItem(key: string): Promise<string | null> {
    const keys = await pieceKeysOf(key);
    const pieces = await Promise.all(keys.map((each) => SecureStore.getItemAsync(each, OPTIONS)));
    return keys.length > 0 && !pieces.includes(null) ? pieces.join('') : null;
  },

  /** Writes beside the old pieces and then switches the index, so a crash leaves one value whole. */
  async setItem(key: string, value: string) {
    const old = await pieceKeysOf(key);
    const side = old[0]?.endsWith('.a0') ? 'b' : 'a';
    const pieces = (value.match(PIECE) ?? ['']).map((text, index) => ({
      text,
      suffix: `.${side}${index}`,
    }));
    await Promise.all(
      pieces.map(({ text, suffix }) =>
        SecureStore.setItemAsync(safeKey(key) + suffix, text, OPTIONS),
      ),
    );
    await SecureStore.setItemAsync(
      safeKey(key),
      pieces.map(({ suffix }) => suffix).join(' '),
      OPTIONS,
    );
    await removeAll(old);
  },

  async removeItem(key: string) {
    await removeAll([...(await pieceKeysOf(key)), safeKey(key)]);
  },
};
