import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { startSession } from '@/src/sync/session';
import { start } from './start';

let mockLink;
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: () => 'twopurse:///',
  getLinkingURL: () => mockLink,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@/src/sync/session', () => ({ startSession: jest.fn() }));
jest.mock('./routes', () => {
  const { Text } = jest.requireActual('react-native');
  const load = (file) => ({ default: () => <Text>{file}</Text> });
  return {
    routes: Object.assign(load, { keys: () => ['./index.tsx', './entry.tsx', './goals.tsx'] }),
  };
});
jest.useFakeTimers();

/** Opens the screens and closes them again while the process lives on, as Android does. */
async function visit(link, file) {
  mockLink = link;
  Linking.getInitialURL.mockResolvedValue(link);
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  expect(await screen.findByText(file)).toBeOnTheScreen();
  await act(async () => router.navigate('/goals'));
  screen.unmount();
}

beforeEach(() => {
  startSession.mockClear();
  start({ backend: {}, services: {} });
});

it('opens no session for a widget’s update, and one for any number of visits', async () => {
  expect(startSession).not.toHaveBeenCalled();
  await visit(null, './index.tsx');
  await visit(null, './index.tsx');
  expect(startSession).toHaveBeenCalledTimes(1);
});

it('follows the link of each visit, and not the screen of the last', async () => {
  await visit(null, './index.tsx');
  await visit('twopurse://entry', './entry.tsx');
  await visit(null, './index.tsx');
});
