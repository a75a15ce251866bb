import type { Services } from '@/src/services';
import { connectivity } from './connectivity';
import { graphics } from './graphics';
import { sharing } from './sharing';
import { storage } from './storage';
import { notifications } from './notifications';
import { push } from './push';
import { billing } from './billing';
import { widgets } from './widgets';
import { receiptReader } from './receiptReader';
import { receiptPhotos } from './receiptPhotos';
import { quickActions } from './quickActions';
import { filePicker } from './filePicker';
import { lock } from './lock';
import { appleSignIn } from './appleSignIn';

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
  push,
  notifications,
  lock,
  appleSignIn,
};
