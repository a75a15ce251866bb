import { SECOND } from '@/domain/values/duration';
import type { LocalNotification, Notifications } from '@/src/services/notifications';
import { onPanelMessage } from '../panel/bridge';
import { showBanner } from './notificationBanner';

/** What the system would hold since the page loaded. Browser tests read it as `notificationTray`. */
const tray = {
  /** Every one that was shown, oldest first, including those that a later one replaced. */
  shown: [] as LocalNotification[],
  scheduled: [] as (LocalNotification & { at: number })[],
  permissionRequests: 0,
};
export type NotificationTray = typeof tray;
Object.assign(globalThis, { notificationTray: tray });

const REFUSED = 'notificationsRefused';
const listeners = new Set<(route: string) => void>();
const open = (route: string) => listeners.forEach((listener) => listener(route));

onPanelMessage('openNotification', open);
onPanelMessage('refuseNotifications', () => sessionStorage.setItem(REFUSED, 'yes'));

export const notifications: Notifications = {
  isAllowed: async () => !sessionStorage.getItem(REFUSED),
  requestPermission() {
    tray.permissionRequests += 1;
    return notifications.isAllowed();
  },
  openSettings: async () => sessionStorage.removeItem(REFUSED),
  async show(notification) {
    if (!(await notifications.isAllowed())) return false;
    tray.shown.push(notification);
    showBanner(notification, open);
    return true;
  },
  async schedule(notification, at) {
    if (at <= Date.now()) return;
    const others = tray.scheduled.filter(({ id }) => id !== notification.id);
    tray.scheduled = [...others, { ...notification, at }];
  },
  scheduledIds: async () => tray.scheduled.map(({ id }) => id),
  async cancel(ids) {
    tray.shown = tray.shown.filter(({ id }) => !ids.includes(id));
    tray.scheduled = tray.scheduled.filter(({ id }) => !ids.includes(id));
  },
  clearAll: async () => void Object.assign(tray, { shown: [], scheduled: [] }),
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

setInterval(() => {
  const due = tray.scheduled.filter(({ at }) => at <= Date.now());
  tray.scheduled = tray.scheduled.filter((each) => !due.includes(each));
  due.forEach(notifications.show);
}, SECOND);
