import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { proveOwner } from '@/src/hooks/lock/proveOwner';
import '@/src/locales';
import { lock } from './lock';

// Only the native halves are replaced, so the libraries' own checks see every call.
const phone = Object.assign(requireNativeModule('ExpoLocalAuthentication'), {
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
});
const window = Object.assign(requireNativeModule('ExpoScreenCapture'), {
  preventScreenCapture: jest.fn(),
  allowScreenCapture: jest.fn(),
});
jest.mock('expo-modules-core', () => {
  const [actual, modules] = [jest.requireActual('expo-modules-core'), {}];
  return { ...actual, requireNativeModule: (name: string) => (modules[name] ??= {}) };
});

const onIos = Platform.OS === 'ios';
const FIRST_PROMPT = onIos ? 'biometrics only' : 'with passcode';

async function check(level: number, ...errors: string[]) {
  phone.getEnrolledLevelAsync.mockResolvedValue(level);
  phone.authenticateAsync.mockReset().mockResolvedValue({ success: true });
  for (const error of errors)
    phone.authenticateAsync.mockResolvedValueOnce({ success: false, error });
  const passed = await proveOwner(lock, 'Unlock Twopurse');
  const prompts = phone.authenticateAsync.mock.calls.map(([options]) =>
    options.disableDeviceFallback ? 'biometrics only' : 'with passcode',
  );
  return { passed, prompts };
}

it('asks with our own words', async () => {
  expect(await check(3)).toEqual({ passed: true, prompts: [FIRST_PROMPT] });
  expect(phone.authenticateAsync.mock.lastCall[0]).toMatchObject({
    promptMessage: 'Unlock Twopurse',
    cancelLabel: 'Cancel',
    fallbackLabel: 'Use passcode',
  });
});

it('turns to the passcode after three failures, and stays locked without it', async () => {
  const failures = Array(3).fill('unable_to_process');
  const prompts = [...Array(3).fill(FIRST_PROMPT), 'with passcode'];
  expect(await check(2, ...failures)).toEqual({ passed: true, prompts });
  expect(await check(2, ...failures, 'unknown')).toEqual({ passed: false, prompts });
});

it.each(['authentication_failed', 'lockout', 'user_fallback', 'not_available'])(
  'turns to the passcode at once after %s',
  async (error) => {
    expect(await check(3, error)).toEqual({
      passed: true,
      prompts: [FIRST_PROMPT, 'with passcode'],
    });
  },
);

it.each(['user_cancel', 'system_cancel', 'app_cancel', 'timeout'])(
  'stops asking after %s',
  async (error) => {
    expect(await check(3, error)).toEqual({ passed: false, prompts: [FIRST_PROMPT] });
  },
);

it('asks a phone with no biometrics for its passcode, and one with no passcode for nothing', async () => {
  expect(await check(1)).toEqual({ passed: true, prompts: ['with passcode'] });
  expect(await check(0)).toEqual({ passed: true, prompts: [] });
});

it('keeps Android’s window out of recents until the last shield is lifted', () => {
  const [liftApp, liftVault] = [lock.shield(), lock.shield()];
  expect(window.preventScreenCapture.mock.calls.length > 0).toBe(!onIos);
  liftVault();
  expect(window.allowScreenCapture).not.toHaveBeenCalled();
  liftApp();
  expect(window.allowScreenCapture).toHaveBeenCalledTimes(onIos ? 0 : 1);
});
