import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Account } from '@/src/api/auth';
import type { Backend } from '@/src/api/backend';
import type { Services } from '@/src/services';
import { forgetAccount, Shelf } from './shelf';
import { Sync } from './sync';
import { createQueue } from './timing';

export interface SignedIn {
  account: Account;
  sync: Sync;
}

interface SessionState {
  starting: boolean;
  signedIn: SignedIn | null;
  /** An account whose sign-in ran out. Its records wait on the device for it to return. */
  lapsed: Account | null;
  connected: boolean;
  /** The device's storage could not be read. */
  failure: Error | null;
}

const LAST_ACCOUNT = 'account';
const lastAccountSchema = z
  .object({ userId: z.string(), email: z.string().nullable(), lapsed: z.boolean() })
  .nullable()
  .catch(null);

/** Opens and closes an account's sync as people sign in and out. */
export function startSession(backend: Backend, services: Services) {
  const { storage, connectivity, widgets, notifications, sharing, receiptPhotos } = services;
  const store = createStore<SessionState>(() => ({
    starting: true,
    signedIn: null,
    lapsed: null,
    connected: true,
    failure: null,
  }));
  const device = new Shelf(storage, 'device', 'local');
  const inTurn = createQueue();
  const attempt = (step: () => Promise<void>) =>
    inTurn(step).catch((failure: Error) => store.setState({ starting: false, failure }));

  const readLast = async () => lastAccountSchema.parse((await device.read([LAST_ACCOUNT]))[0]);
  const writeLast = (account: Account, lapsed: boolean) =>
    Promise.allSettled([device.write([[LAST_ACCOUNT, { ...account, lapsed }]])]);

  async function open(account: Account) {
    const { userId } = account;
    const sync = await Sync.open({
      userId,
      storage,
      remote: backend.remoteFor(userId),
      now: () => Date.now(),
    });
    store.setState({ starting: false, signedIn: { account, sync }, lapsed: null });
  }

  async function close(lapsed: Account | null) {
    const { signedIn } = store.getState();
    store.setState({ starting: false, signedIn: null, lapsed });
    await signedIn?.sync.close();
    await Promise.allSettled([widgets.clear(), notifications.clearAll(), sharing.clear()]);
  }

  async function follow(account: Account | null) {
    const [last, { signedIn }] = [await readLast(), store.getState()];
    if (!account) {
      if (last) await writeLast(last, true);
      return close(last);
    }
    if (signedIn?.account.userId === account.userId) {
      if (account.email !== last?.email) await writeLast(account, false);
      return;
    }
    if (signedIn) await close(null);
    if (last && last.userId !== account.userId)
      await forgetAccount(storage, last.userId, { keepOutbox: true });
    await writeLast(account, false);
    await open(account);
  }

  // Firebase checks a stored sign-in with its server before reporting it, and we do not wait.
  void attempt(async () => {
    const last = await readLast();
    if (last && !last.lapsed) await open({ userId: last.userId, email: last.email });
  });
  backend.auth.watch((account) => void attempt(() => follow(account)));
  connectivity.watch((connected) => store.setState({ connected }));

  return {
    store,
    /** Leaves nothing of the account in storage, unsent edits included. */
    signOut: () =>
      inTurn(async () => {
        const userId = store.getState().signedIn?.account.userId ?? (await readLast())?.userId;
        await close(null);
        await backend.auth.signOut();
        if (userId) await forgetAccount(storage, userId);
        await Promise.all([device.remove([LAST_ACCOUNT]), receiptPhotos.clear()]);
      }),
  };
}
