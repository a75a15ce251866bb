import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';
import { quickActions } from './quickActions';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'scan', title: 'Scan' },
  setItems: jest.fn(),
  addListener: jest.fn(),
}));

const choose = (action) => jest.mocked(addListener).mock.lastCall[0](action);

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

  const stop = quickActions.onChosen(heard);
  choose({ id: 'entry', title: 'Add' });
  choose({ id: 'retired', title: 'Old' });
  expect(heard.mock.calls).toEqual([['scan'], ['entry']]);
  stop();
});

it('keeps a choice made before the screens listen', () => {
  const heard = jest.fn();
  choose({ id: 'entry', title: 'Add' });
  quickActions.onChosen(heard)();
  expect(heard.mock.calls).toEqual([['entry']]);
});
