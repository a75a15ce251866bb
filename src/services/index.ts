import type { Connectivity } from './connectivity';
import type { KeyValueStorage } from './storage';

/** Everything that the app needs from the device. An entry point hands them in. */
export interface Services {
  storage: KeyValueStorage;
  connectivity: Connectivity;
}
