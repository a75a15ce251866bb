import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import '@/src/locales';
import type { LocalNotification, Notifications } from '../notifications';

// Only Notifee's native half is replaced, so its own validation sees every call.
const native = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getNotificationSettings: jest.fn(),
  requestPermission: jest.fn(),
  getInitialNotification: jest.fn(),
  ...Object.fromEntries(
    [
      'createChannel',
      'setNotificationCategories',
      'displayNotification',
      'createTriggerNotification',
      'cancelNotification',
      'cancelAllNotifications',
      'cancelAllNotificationsWithIds',
    ].map((name) => [name, jest.fn(async () => undefined)]),
  ),
} as Record<string, jest.Mock>;
NativeModules.NotifeeApiModule = native;
const { notifications } = jest.requireActual<{ notifications: Notifications }>('./notifications');
const { AuthorizationStatus, EventType } = jest.requireActual('@notifee/react-native');

const onAndroid = Platform.OS === 'android';
const added: LocalNotification = {
  id: 'added',
  topic: 'entries',
  title: 'Added $6.00',
  body: '<b>Paper</b> & Ink',
  route: '/ledger',
  action: { label: 'Undo', route: '/undo' },
};

beforeEach(() => {
  jest.clearAllMocks();
  native.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  native.getInitialNotification.mockResolvedValue(null);
});

async function displayed() {
  expect(await notifications.show(added)).toBe(true);
  return native.displayNotification.mock.lastCall[0];
}

it.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('takes the permission %s to mean %s', async (status, allowed) => {
  const settings = { authorizationStatus: AuthorizationStatus[status] };
  native.requestPermission.mockResolvedValue(settings);
  native.getNotificationSettings.mockResolvedValue(settings);
  expect([await notifications.requestPermission(), await notifications.show(added)]).toEqual([
    allowed,
    allowed,
  ]);
  expect(native.displayNotification).toHaveBeenCalledTimes(allowed ? 1 : 0);
});

if (onAndroid) {
  it('names the status bar’s icon, since the launcher’s would be drawn as a blank disc', async () => {
    expect((await displayed()).android.smallIcon).toBe('notification');
  });
}

it('shows typed text as text, with a button that opens the app', async () => {
  if (onAndroid) {
    expect(await displayed()).toMatchObject({
      body: '&#60;b&#62;Paper&#60;/b&#62; &#38; Ink',
      android: {
        channelId: 'entries',
        actions: [{ title: 'Undo', pressAction: { launchActivity: 'default' } }],
      },
    });
    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: 'entries', name: 'Entries from shortcuts' },
    ]);
  } else {
    expect(await displayed()).toMatchObject({ body: added.body, ios: { categoryId: 'entries' } });
    expect(native.setNotificationCategories.mock.lastCall[0]).toMatchObject([
      { id: 'entries', actions: [{ title: 'Undo', foreground: true }] },
    ]);
  }
});

it('schedules only what is still to come, and cancels only what it is asked to', async () => {
  const timestamp = Date.now() + 3_600_000;
  await notifications.schedule(added, Date.now() - 1);
  await notifications.schedule(
    { id: 'rent', topic: 'bills', title: 'Rent', body: 'Tomorrow' },
    timestamp,
  );
  expect(native.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'rent' }, { timestamp }],
  ]);

  await notifications.cancel([]);
  await notifications.cancel(['rent']);
  const cancel = onAndroid ? native.cancelAllNotificationsWithIds : native.cancelNotification;
  expect(cancel.mock.calls.flatMap(([ids]) => ids)).toEqual(['rent']);
  expect(native.cancelAllNotifications).not.toHaveBeenCalled();
  await notifications.clearAll();
  expect(native.cancelAllNotifications).toHaveBeenCalledTimes(1);
});

it('reports the tap that launched the app once, and then each later tap', async () => {
  const notification = await displayed();
  const detailOf = (id: string) => ({ notification, pressAction: { id } });
  const emit = (type: number, id: string) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: detailOf(id) });

  native.getInitialNotification.mockResolvedValue(detailOf('button'));
  emit(EventType.ACTION_PRESS, 'button');
  const routes = [];
  const stop = notifications.onOpen((route) => routes.push(route));
  await new Promise((resolve) => setTimeout(resolve));
  emit(EventType.DISMISSED, 'default');
  emit(EventType.PRESS, 'default');
  stop();
  expect(routes).toEqual(['/undo', '/ledger']);
});

it('does not follow an old tap again when the screens are opened anew', async () => {
  const notification = { id: 'alert', data: { route: '/plan' } };
  native.getInitialNotification.mockResolvedValue({ notification, pressAction: { id: 'default' } });
  const open = jest.fn();
  for (let visit = 0; visit < 2; visit++) {
    const stop = notifications.onOpen(open);
    await new Promise((resolve) => setTimeout(resolve));
    stop();
  }
  expect(open.mock.calls).toEqual(onAndroid ? [['/plan']] : []);
});
