import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { feedback } from '../common/feedback';
import { useOnForeground } from '../common/useOnForeground';
import { useCovered } from '../lock/useCover';

type Access = 'asking' | 'granted' | 'refused' | 'blocked' | 'missing';

const accessFrom = (answer: Promise<PermissionResponse>): Promise<Access> =>
  answer.then(
    ({ granted, canAskAgain }) => (granted ? 'granted' : canAskAgain ? 'refused' : 'blocked'),
    () => 'missing',
  );

/** Asks for the camera when the scanner opens, and looks again on returning from Settings. */
export function useCameraAccess() {
  const [access, setAccess] = useState<Access>('asking');
  const ask = () => void accessFrom(Camera.requestCameraPermissionsAsync()).then(setAccess);

  useEffect(ask, []);
  useOnForeground(() => {
    if (access === 'blocked') void accessFrom(Camera.getCameraPermissionsAsync()).then(setAccess);
  });

  return {
    // The camera stays off behind the lock.
    access: useCovered() ? 'asking' : access,
    ask,
    openSettings: () => void openSettings().catch(feedback.failed),
    reportMissing: () => setAccess('missing'),
  };
}
