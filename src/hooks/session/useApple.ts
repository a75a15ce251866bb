import { Refusal } from '@/domain/server/refusal';
import type { AppleProof } from '@/domain/signIn/apple';
import { changeSignInCall } from '@/domain/signIn/calls';
import { useSuggestedNameStore } from '@/src/store/suggestedNameStore';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useRuntime } from './runtime';

/** Sends the person to Apple, and hands on the proof if they agree. */
export function useApple() {
  const [{ services, session }, call] = [useRuntime(), useCaller()];
  return async (accept: (proof: AppleProof) => Promise<void>) => {
    if (!session.store.getState().connected) throw new Refusal('offline');
    const proof = await services.appleSignIn.authorize();
    if (!proof) return;
    await accept(proof);
    // The sign-in stands without it, and the next one brings another code.
    await Promise.allSettled([call(changeSignInCall, { action: 'keepApple', code: proof.code })]);
  };
}

export function useAppleSignIn() {
  const [{ backend, services }, withApple] = [useRuntime(), useApple()];
  const signIn = useAction(() =>
    withApple((proof) => {
      useSuggestedNameStore.setState({ name: proof.firstName });
      return backend.auth.signInWithApple(proof);
    }),
  );
  return { ...signIn, available: services.appleSignIn.available };
}

export const useSuggestedName = (): string => useSuggestedNameStore(({ name }) => name);
