import { useTranslation } from 'react-i18next';
import { deleteAccountCall } from '@/domain/account/calls';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useOwnerCheck } from '../lock/useOwner';
import { useLeaveDevice } from '../session/useSignOut';

export function useDeleteAccount() {
  const { t } = useTranslation(undefined, { keyPrefix: 'account.deletion' });
  const [call, check, leaveDevice] = [useCaller(), useOwnerCheck(), useLeaveDevice()];
  return useAction(async () => {
    if (!(await check('deleteAccount'))) return;
    let progress: { finished: boolean } | null = await call(deleteAccountCall, null);
    // The account is closed by now. If the connection goes, the server finishes by itself.
    while (progress && !progress.finished) {
      progress = await call(deleteAccountCall, null).catch(() => null);
    }
    await leaveDevice();
    feedback.done(t(progress ? 'done' : 'finishing'));
  });
}
