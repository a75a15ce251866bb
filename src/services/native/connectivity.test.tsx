import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';

const wifi = { type: 'wifi', isConnected: true, details: { strength: 90 } };
Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  getCurrentState: async () => wifi,
});
const { connectivity } = jest.requireActual('./connectivity');

it('reports each change of network and no change of signal, and asks no outside server', async () => {
  const request = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No requests'));
  const heard: boolean[] = [];
  const stop = connectivity.watch((connected) => heard.push(connected));
  await waitFor(() => expect(heard).toEqual([true]));

  for (const state of [
    { ...wifi, details: { strength: 40 } },
    { type: 'cellular', isConnected: true },
    { type: 'none', isConnected: false },
    { type: 'unknown', isConnected: null },
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  }
  stop();
  expect(heard).toEqual([true, true, false, true]);
  expect(request).not.toHaveBeenCalled();
});
