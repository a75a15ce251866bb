import type { PushSender } from '@/functions/src/notices/push';

export const push: PushSender = {};
