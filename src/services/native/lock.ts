import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';
import type { BiometricOutcome, Lock } from '../lock';

const OUTCOMES: Partial<Record<LocalAuthenticationError, BiometricOutcome>> = {
  user_cancel: 'cancelled',
  system_cancel: 'cancelled',
  app_cancel: 'cancelled',
  timeout: 'cancelled',
  // iOS counts the misses inside one prompt, and reports this after the last that it allows.
  authentication_failed: 'exhausted',
  user_fallback: 'exhausted',
  lockout: 'exhausted',
  not_available: 'exhausted',
  not_enrolled: 'exhausted',
};

const prompt = (promptMessage: string, disableDeviceFallback: boolean) =>
  authenticateAsync({
    promptMessage,
    disableDeviceFallback,
    cancelLabel: t('common.cancel'),
    fallbackLabel: t('lock.usePasscode'),
    requireConfirmation: false,
  });

export const lock: Lock = {
  async method() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometrics';
  },

  async askBiometrics(reason) {
    // Android tells of no miss before its fifth, so there the passcode is on offer from the start.
    const result = await prompt(reason, Platform.OS === 'ios');
    return result.success ? 'passed' : (OUTCOMES[result.error] ?? 'failed');
  },

  askPasscode: async (reason) => (await prompt(reason, false)).success,

  // iOS gives the app time to draw its cover before taking the picture. Android does not.
  shield() {
    if (Platform.OS !== 'android') return () => undefined;
    const key = uuid();
    // Both reject once the activity is gone, when there is nothing left to hide.
    void Promise.allSettled([preventScreenCaptureAsync(key)]);
    return () => void Promise.allSettled([allowScreenCaptureAsync(key)]);
  },
};
