import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

const disabled = new WeakSet<Firestore>();

/** Enabling a network that is on makes Firestore send its listeners twice, which stops it for good. */
export async function setNetwork(firestore: Firestore, enabled: boolean) {
  if (enabled) {
    if (disabled.delete(firestore)) await enableNetwork(firestore);
  } else if (!disabled.has(firestore)) {
    disabled.add(firestore);
    await disableNetwork(firestore);
  }
}
