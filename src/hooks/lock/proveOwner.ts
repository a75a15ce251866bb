import type { Lock } from '@/src/services/lock';

const BIOMETRIC_TRIES = 3;

/** A phone with no passcode has nothing to check against, and must not shut its owner out. */
export async function proveOwner(lock: Lock, reason: string): Promise<boolean> {
  const method = await lock.method();
  if (method === 'none') return true;

  for (let tries = 0; method === 'biometrics' && tries < BIOMETRIC_TRIES; tries++) {
    const outcome = await lock.askBiometrics(reason);
    if (outcome === 'exhausted') break;
    if (outcome !== 'failed') return outcome === 'passed';
  }
  return lock.askPasscode(reason);
}
