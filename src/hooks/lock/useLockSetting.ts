import { Refusal } from '@/domain/server/refusal';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useServices } from '../session/runtime';
import { useProfile, useUpdateProfile } from '../session/useProfile';
import { useOwnerCheck } from './useOwner';

/** Turning it on shows that the check works, and turning it off needs the owner. */
export function useLockSetting() {
  const [{ lock }, check, updateProfile] = [useServices(), useOwnerCheck(), useUpdateProfile()];
  const change = useAction(
    async (biometric: boolean) => {
      if (biometric && (await lock.method()) === 'none') throw new Refusal('noPasscode');
      if (await check(biometric ? 'turnOn' : 'turnOff')) await updateProfile({ biometric });
    },
    { onRefused: feedback.failed },
  );
  return { value: useProfile().biometric, onChange: change.run };
}
