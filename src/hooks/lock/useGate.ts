import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useLockStore } from '@/src/store/lockStore';
import { useAction, type Action } from '../common/useAction';
import { useServices } from '../session/runtime';
import { useSession } from '../session/useSession';
import { useSessionRecord } from '../session/useSessionRecord';
import { useCovered } from './useCover';
import { useAbsenceWatch, useOwnerCheck, type CheckReason } from './useOwner';

export interface Gate {
  /** `away` is for the app switcher's picture, and lifts by itself. */
  state: 'open' | 'away' | 'locked';
  unlock: Action;
}

interface GateRules {
  guarding: boolean;
  /** False keeps it locked, whatever other check the owner has passed. */
  admitted?: boolean;
  onPassed?(): void;
}

function useGate(reason: CheckReason, { guarding, admitted = true, onPassed }: GateRules): Gate {
  const [{ lock }, check] = [useServices(), useOwnerCheck()];
  const away = useLockStore(({ leftAt }) => guarding && !!leftAt);
  const locked = useLockStore(({ proven }) => !admitted || (guarding && !proven));
  const unlock = useAction(async () => (await check(reason)) && onPassed?.());

  useEffect(() => (guarding ? lock.shield() : undefined), [guarding, lock]);

  // Once each time it locks: a cancelled prompt also brings the app back to the foreground.
  const asked = useRef(false);
  const behindAnotherLock = useCovered();
  useEffect(() => {
    if (!locked || !guarding) asked.current = false;
    else if (!away && !behindAnotherLock && !asked.current) {
      asked.current = true;
      Keyboard.dismiss();
      unlock.run();
    }
  });

  return { state: locked ? 'locked' : away ? 'away' : 'open', unlock };
}

/** The lock around the whole app. It is open when nobody is signed in. */
export function useAppGate(): Gate {
  const guarding = !!useSessionRecord('profile')?.biometric;
  useAbsenceWatch(useSession().signedIn?.account.userId);
  const gate = useGate('app', { guarding });

  // Back would otherwise close the screens behind the lock.
  useEffect(() => {
    if (gate.state !== 'locked' || Platform.OS !== 'android') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, [gate.state]);
  return gate;
}

/** The vault asks at every visit, whether or not the app's lock is on. */
export function useVaultGate(): Gate {
  const [visit, setVisit] = useState<'none' | 'waiting' | 'admitted'>('none');
  useFocusEffect(
    useCallback(() => {
      setVisit('waiting');
      return () => setVisit('none');
    }, []),
  );
  return useGate('vault', {
    guarding: visit !== 'none',
    admitted: visit === 'admitted',
    onPassed: () => setVisit((now) => (now === 'waiting' ? 'admitted' : now)),
  });
}
