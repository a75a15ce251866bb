import type { Services } from '@/src/services';
import { ownAds } from '@/src/services/adSlot';
import { appleSignIn } from './appleSignIn';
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

export const standIns: Services = {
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
  appleSignIn,
};
