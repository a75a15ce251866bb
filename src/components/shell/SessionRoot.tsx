import { Slot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useAppFonts } from '@/src/hooks/common/useAppFonts';
import { useConnection } from '@/src/hooks/session/useConnection';
import { SignedInContext, useSession } from '@/src/hooks/session/useSession';
import { AppLock } from '../lock/AppLock';
import { Toasts } from './Toasts';

void SplashScreen.preventAutoHideAsync();

function Connection() {
  useConnection();
  return null;
}

/** Holds the splash until the fonts and the last account's records are read from the device. */
export function SessionRoot() {
  const { starting, signedIn, failure } = useSession();
  const ready = useAppFonts() && !starting;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);

  if (failure) throw failure;
  if (!ready) return null;
  return (
    <SignedInContext value={signedIn}>
      {signedIn && <Connection />}
      <AppLock>
        <Slot />
        <Toasts />
      </AppLock>
    </SignedInContext>
  );
}
