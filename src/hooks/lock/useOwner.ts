import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, type AppStateStatus } from 'react-native';
import { mustLockAfter, type Moment } from '@/domain/lock/absence';
import type { lock as words } from '@/src/locales/en/lock';
import { useLockStore } from '@/src/store/lockStore';
import { useOnForeground } from '../common/useOnForeground';
import { useServices } from '../session/runtime';
import { proveOwner } from './proveOwner';

export type CheckReason = keyof typeof words.reasons;

const thisMoment = (): Moment => ({ clock: Date.now(), uptime: performance.now() });

function followAppState(state: AppStateStatus) {
  useLockStore.setState(({ leftAt, proven }) =>
    state === 'background' || state === 'inactive'
      ? { leftAt: leftAt ?? thisMoment() }
      : { leftAt: null, proven: proven && !(leftAt && mustLockAfter(leftAt, thisMoment())) },
  );
}

/** Takes back the owner's last check after a long absence, and when the account changes. */
export function useAbsenceWatch(userId: string | undefined) {
  useEffect(() => {
    followAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', followAppState);
    return () => {
      subscription.remove();
      useLockStore.setState({ proven: false });
    };
  }, [userId]);
}

/** Has the phone check that its owner is holding it. */
export function useOwnerCheck() {
  const { t } = useTranslation();
  const { lock } = useServices();
  return async (reason: CheckReason): Promise<boolean> => {
    if (!(await proveOwner(lock, t(`lock.reasons.${reason}`)))) return false;
    // The prompt itself takes the app out of the foreground, and that time is no absence.
    useLockStore.setState(({ leftAt }) => ({ proven: true, leftAt: leftAt && thisMoment() }));
    return true;
  };
}

/** Looks again on returning from the phone's settings. */
export function useLacksPasscode(): boolean {
  const { lock } = useServices();
  const [lacking, setLacking] = useState(false);
  const [look] = useState(() => () => void lock.method().then((has) => setLacking(has === 'none')));
  useEffect(look, [look]);
  useOnForeground(look);
  return lacking;
}
