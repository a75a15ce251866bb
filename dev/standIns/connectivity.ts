import type { Connectivity } from '@/src/services/connectivity';
import { onPanelMessage } from '../panel/bridge';

let airplaneMode = false;
const watchers = new Set<(connected: boolean) => void>();

const isConnected = () => navigator.onLine && !airplaneMode;
const report = () => watchers.forEach((watcher) => watcher(isConnected()));

addEventListener('online', report);
addEventListener('offline', report);
onPanelMessage('airplaneMode', (on: boolean) => {
  airplaneMode = on;
  report();
});

export const connectivity: Connectivity = {
  watch(onChange) {
    watchers.add(onChange);
    onChange(isConnected());
    return () => watchers.delete(onChange);
  },
};
