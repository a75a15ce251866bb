import type { Services } from '..';
import { ownAds } from '../adSlot';
import { createAppleSignIn } from './appleSignIn';
import { billing } from './billing';
import { connectivity } from './connectivity';
import { filePicker } from './filePicker';
import { graphics } from './graphics';
import { lock } from './lock';
import { notifications } from './notifications';
import { push } from './push';
import { quickActions } from './quickActions';
import { receiptPhotos } from './receiptPhotos';
import { receiptReader } from './receiptReader';
import { sharing } from './sharing';
import { storage } from './storage';
import { widgets } from './widgets';

export const nativeServices: Services = {
  storage,
  connectivity,
  graphics,
  sharing,
  filePicker,
  quickActions,
  receiptPhotos,
  receiptReader,
  widgets,
  billing,
  adSlot: ownAds,
  push,
  notifications,
  lock,
  appleSignIn: createAppleSignIn(
    process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    process.env.EXPO_PUBLIC_APPLE_REDIRECT_URL,
  ),
};
