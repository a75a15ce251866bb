import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map(([, value]) => value),
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  removeMany: (keys) => AsyncStorage.multiRemove(keys),
};
