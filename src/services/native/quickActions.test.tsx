import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { quickActions } from './quickActions';

const mockRemove = jest.fn();
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'scan', title: 'Scan' },
  setItems: jest.fn(),
  addListener: jest.fn(() => ({ remove: mockRemove })),
}));

it('offers Add and Scan, with the system’s icons where it has any', async () => {
  await quickActions.offer({ entry: 'Add', scan: 'Scan' });
  const [add, scan] = Platform.OS === 'ios' ? ['add', 'capturePhoto'] : [null, null];
  expect(setItems).toHaveBeenCalledWith([
    { id: 'entry', title: 'Add', icon: add },
    { id: 'scan', title: 'Scan', icon: scan },
  ]);
});

it('reports the action that launched the app once, then later ones that it knows', () => {
  const heard = jest.fn();
  quickActions.onChosen(heard)();
  expect(mockRemove).toHaveBeenCalledTimes(1);

  quickActions.onChosen(heard);
  const [choose] = jest.mocked(addListener).mock.lastCall;
  choose({ id: 'entry', title: 'Add' });
  choose({ id: 'retired', title: 'Old' });
  expect(heard.mock.calls).toEqual([['scan'], ['entry']]);
});
