import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountExistsCall } from '@/domain/account/calls';
import { changeSignInCall } from '@/domain/signIn/calls';
import { useSuggestedNameStore } from '@/src/store/suggestedNameStore';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useRuntime } from './runtime';
import { useSession } from './useSession';

/** Leaves nothing of the account in storage, in memory or on the screen. */
export function useLeaveDevice() {
  const [{ session }, queries] = [useRuntime(), useQueryClient()];
  return async () => {
    feedback.dismiss();
    await session.signOut();
    queries.clear();
    useSuggestedNameStore.setState({ name: '' });
  };
}

export const useSignOut = () => useAction(useLeaveDevice());

/** Backs out of onboarding. The sign-in goes too, so that it can be linked to another account. */
export function useAbandonSignIn() {
  const [call, leaveDevice] = [useCaller(), useLeaveDevice()];
  return useAction(async () => {
    await Promise.allSettled([call(changeSignInCall, { action: 'abandon' })]);
    await leaveDevice();
  });
}

/** Clears the records that wait for a lapsed account, if it turns out to have been deleted. */
export function useForgetDeletedAccount(onForgotten: () => void) {
  const [{ session }, { lapsed, connected }, call] = [useRuntime(), useSession(), useCaller()];
  const userId = lapsed?.userId;
  useEffect(() => {
    if (!userId || !connected) return;
    const forgetting = call(accountExistsCall, { userId }).then(async (exists) => {
      if (exists || session.store.getState().lapsed?.userId !== userId) return;
      await session.signOut();
      onForgotten();
    });
    // With no answer, it is asked again at the next launch or connection.
    void Promise.allSettled([forgetting]);
  }, [userId, connected, call, session, onForgotten]);
}
