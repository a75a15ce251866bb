import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { AppState } from 'react-native';
import { useCameraAccess } from './useCameraAccess';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
}));

async function expectAccess(answer, access) {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(answer);
  const { result } = renderHook(useCameraAccess);
  await waitFor(() => expect(result.current.access).toBe(access));
  return result;
}

it('can ask again after a first refusal', async () => {
  const result = await expectAccess({ granted: false, canAskAgain: true }, 'refused');
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  await act(async () => result.current.ask());
  expect(result.current.access).toBe('granted');
});

it('notices a permission that was given in Settings', async () => {
  const result = await expectAccess({ granted: false, canAskAgain: false }, 'blocked');
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  const [, changeState] = jest.mocked(AppState.addEventListener).mock.lastCall;
  await act(async () => changeState('active'));
  expect(result.current.access).toBe('granted');
});
