import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export const connectivity: Connectivity = {
  watch(onChange) {
    // Left on, NetInfo would poll a third party's server. Firestore tells us whether ours answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    let last: string | undefined;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      // It also reports signal strength, which is no reason to reconnect.
      const network = `${type} ${isConnected}`;
      if (network !== last) onChange(isConnected !== false);
      last = network;
    });
  },
};
