import { setUpAccountCall } from '@/domain/account/calls';
import { requestCodeCall, verifyCodeCall } from '@/domain/signIn/calls';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useLedgerSetup } from '../ledger/useLedgerSetup';
import { useRuntime } from './runtime';

export function useRequestCode(onSent: (email: string) => void) {
  const call = useCaller();
  return useAction(async (email: string) => {
    await call(requestCodeCall, { email });
    onSent(email);
  });
}

export function useSignInWithCode() {
  const call = useCaller();
  const { auth } = useRuntime().backend;
  return async (email: string, code: string) => {
    const { token } = await call(verifyCodeCall, { email, code });
    await auth.signInWithToken(token);
  };
}

export function useSetUpAccount() {
  const call = useCaller();
  const setupFor = useLedgerSetup();
  return useAction(({ displayName, homeCurrency }: { displayName: string; homeCurrency: string }) =>
    call(setUpAccountCall, { displayName, ...setupFor(homeCurrency) }),
  );
}
