import type { Services } from '@/src/services';
import { connectivity } from './connectivity';
import { storage } from './storage';

export const standIns: Services = { storage, connectivity };
