import type { Notifications } from '@/src/services/notifications';

export const notifications: Notifications = {};
