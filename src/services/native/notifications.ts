import notifee, {
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type EventDetail,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import type { LocalNotification, Notifications } from '../notifications';

const BUTTON = 'button';

let listener: ((route: string) => void) | null = null;
/** A tap that came before the screens were ready. */
let heldRoute: string | null = null;
let lastTappedId: string | undefined;

const allows = ({ authorizationStatus }: NotificationSettings) =>
  authorizationStatus >= AuthorizationStatus.AUTHORIZED;

function routeOf({ notification, pressAction }: EventDetail): string | null {
  const route = notification?.data?.[pressAction?.id === BUTTON ? 'buttonRoute' : 'route'];
  return typeof route === 'string' ? route : null;
}

async function hear({ type, detail }: Event) {
  const route = (type === EventType.PRESS || type === EventType.ACTION_PRESS) && routeOf(detail);
  if (!route) return;
  lastTappedId = detail.notification?.id;
  if (listener) listener(route);
  else heldRoute = route;
}

// Notifee wants its background handler set as the bundle loads, outside any component.
notifee.onBackgroundEvent(hear);
notifee.onForegroundEvent(hear);

/** Sets up the Android channel and the iOS category that a notification needs, and describes it. */
async function prepare({
  topic,
  route,
  action,
  ...text
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({
    id: topic,
    name: t(`notices.topics.${topic}`),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
  });
  if (action) {
    await notifee.setNotificationCategories([
      { id: topic, actions: [{ id: BUTTON, title: action.label, foreground: true }] },
    ]);
  }
  // Android reads a title and a body as HTML, and these hold names that people typed.
  const asText = (words: string) =>
    Platform.OS === 'android'
      ? words.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)
      : words;

  return {
    id: text.id,
    title: asText(text.title),
    body: asText(text.body),
    data: { ...(route && { route }), ...(action && { buttonRoute: action.route }) },
    android: {
      channelId: topic,
      smallIcon: 'notification',
      pressAction: { id: 'default' },
      actions: action
        ? [{ title: action.label, pressAction: { id: BUTTON, launchActivity: 'default' } }]
        : [],
    },
    ios: action ? { categoryId: topic } : {},
  };
}

export const notifications: Notifications = {
  isAllowed: async () => allows(await notifee.getNotificationSettings()),
  requestPermission: async () => allows(await notifee.requestPermission()),
  openSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  async show(notification) {
    if (!(await notifications.isAllowed())) return false;
    await notifee.displayNotification(await prepare(notification));
    return true;
  },

  async schedule(notification, timestamp) {
    const prepared = await prepare(notification);
    if (timestamp <= Date.now()) return;
    await notifee.createTriggerNotification(prepared, { type: TriggerType.TIMESTAMP, timestamp });
  },

  scheduledIds: () => notifee.getTriggerNotificationIds(),
  async cancel(ids) {
    await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
  },
  clearAll() {
    heldRoute = null;
    return notifee.cancelAllNotifications();
  },

  onOpen(open) {
    let listening = true;
    // Android gives its latest tap here, even one that came as an event long ago. iOS sends only events.
    const launch = Platform.OS === 'android' ? notifee.getInitialNotification() : null;
    void Promise.resolve(launch).then((initial) => {
      if (initial && initial.notification.id !== lastTappedId)
        void hear({ type: EventType.PRESS, detail: initial });
      if (!listening) return;
      listener = open;
      if (heldRoute) open(heldRoute);
      heldRoute = null;
    });
    return () => {
      listening = false;
      listener = null;
    };
  },
};
