import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { startSession } from '@/src/sync/session';
import { start } from './start';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-router', () => ({ ExpoRoot: () => null }));
jest.mock('./routes', () => ({}));
jest.mock('@/src/sync/session', () => ({ startSession: jest.fn() }));

it('opens no session for a widget’s update, and one however often the screens are rebuilt', () => {
  start({ backend: {}, services: {} });
  expect(startSession).not.toHaveBeenCalled();

  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />).unmount();
  render(<Root />);
  expect(startSession).toHaveBeenCalledTimes(1);
});
