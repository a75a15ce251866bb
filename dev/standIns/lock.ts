import type { Lock } from '@/src/services/lock';
import { onPanelMessage } from '../panel/bridge';
import { systemPrompt } from './systemPrompt';

let method: Awaited<ReturnType<Lock['method']>> = 'biometrics';
onPanelMessage('screenLock', (next: typeof method) => (method = next));

export const lock: Lock = {
  method: async () => method,
  askBiometrics: async (reason) =>
    (await systemPrompt('Face ID', reason, { passed: 'Matching face', failed: 'Another face' })) ??
    'cancelled',
  askPasscode: async (reason) =>
    !!(await systemPrompt('Passcode', reason, { right: 'Right passcode' })),
  shield: () => () => undefined,
};
