import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { InputOf } from '@/domain/server/call';
import { isRelayAddress } from '@/domain/signIn/apple';
import { changeSignInCall, requestCodeCall } from '@/domain/signIn/calls';
import type { SignInMethods } from '@/src/api/auth';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useOwnerCheck } from '../lock/useOwner';
import { useRuntime } from './runtime';
import { useApple } from './useApple';
import { useAccount } from './useSession';

/** `email` is null when the account has only an address that Apple made up. */
export function useSignInMethods(): SignInMethods {
  const { auth } = useRuntime().backend;
  const [{ email, apple }, setMethods] = useState({ email: useAccount().email, apple: false });
  useEffect(() => auth.watchMethods(setMethods), [auth]);
  return { email: email && !isRelayAddress(email) ? email : null, apple };
}

function useChangeSignIn() {
  const [{ auth }, call] = [useRuntime().backend, useCaller()];
  return async (change: InputOf<typeof changeSignInCall>) => {
    const session = await call(changeSignInCall, change);
    if (session) await auth.signInWithToken(session.token);
  };
}

export function useAppleLink(onRemoved: () => void) {
  const { backend, services } = useRuntime();
  const [check, withApple, change] = [useOwnerCheck(), useApple(), useChangeSignIn()];
  return {
    available: services.appleSignIn.available,
    add: useAction(async () => (await check('signInMethods')) && withApple(backend.auth.linkApple)),
    remove: useAction(
      async () =>
        (await check('signInMethods')) && change({ action: 'removeApple' }).then(onRemoved),
    ),
  };
}

/** Sends a code to a new address, and moves the account to it once the code is entered. */
export function useEmailChange(onChanged: () => void) {
  const { t } = useTranslation();
  const [check, call, change] = [useOwnerCheck(), useCaller(), useChangeSignIn()];
  const [sentTo, setSentTo] = useState('');
  return {
    sentTo,
    startOver: () => setSentTo(''),
    send: useAction(async (email: string) => {
      if (!(await check('signInMethods'))) return;
      await call(requestCodeCall, { email });
      setSentTo(email);
    }),
    async confirm(code: string) {
      await change({ action: 'setEmail', email: sentTo, code });
      onChanged();
      feedback.done(t('account.methods.emailSaved', { email: sentTo }));
    },
  };
}
