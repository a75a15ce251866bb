import type { Push } from '@/src/services/push';

export const push: Push = {};
