import type { Stores } from '@/functions/src/plus/stores';

export const stores: Stores = {};
