import type { NotificationTray } from '@/dev/standIns/notifications';
import type { Phone } from './phone';

const tell = ({ page }: Phone, topic: string, payload?: string) =>
  page.evaluate((message) => postMessage(message), { topic, payload });

/** What the phone has shown and scheduled since the app was opened. */
export const trayOf = ({ page }: Phone): Promise<NotificationTray> =>
  page.evaluate(() => (globalThis as any).notificationTray);

/** Taps a notification, or its button, by the route that it carries. */
export const tapNotification = (phone: Phone, route: string) =>
  tell(phone, 'openNotification', route);

export const refuseNotifications = (phone: Phone) => tell(phone, 'refuseNotifications');

export const replayPushes = (phone: Phone) => tell(phone, 'replayPushes');
