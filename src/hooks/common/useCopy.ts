import { setStringAsync } from 'expo-clipboard';
import { haptics } from './haptics';
import { useAction } from './useAction';

export const useCopy = () =>
  useAction((text: string) => setStringAsync(text).then(haptics.success));
