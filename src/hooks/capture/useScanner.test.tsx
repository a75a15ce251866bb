import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useScanner } from './useScanner';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: 'picked.jpg' }] }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = { width: 800, height: 900, saveAsync: async () => ({ uri: 'saved.jpg' }) };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => ({ renderAsync: () => image }) } };
});
jest.mock('../common/useAction', () => ({ useAction: (run) => ({ run }) }));
jest.mock('../common/useFormat', () => ({ useFormat: () => ({ locale: 'en-US' }) }));
jest.mock('../common/useToday', () => ({ useToday: () => '2027-01-31' }));
jest.mock('../session/runtime', () => ({
  useServices: () => ({ receiptReader: { read: async () => [] } }),
}));
jest.useFakeTimers();

it('keeps the scanner open on iOS until the photo picker has left', async () => {
  const onScanned = jest.fn();
  renderHook(() => useScanner('USD', onScanned)).result.current.fromLibrary();
  await jest.advanceTimersByTimeAsync(500);
  expect(onScanned).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.runAllTimersAsync();
  expect(onScanned.mock.calls).toEqual([[expect.objectContaining({ photoUri: 'saved.jpg' })]]);
});
