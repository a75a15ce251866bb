import type { Services } from '..';
import { connectivity } from './connectivity';
import { storage } from './storage';

export const nativeServices: Services = { storage, connectivity };
