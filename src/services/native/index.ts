import type { Services } from '..';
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
import { createAppleSignIn } from './appleSignIn';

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
  push,
  notifications,
  lock,
  appleSignIn: createAppleSignIn(
    process.env.EXPO_PUBLIC_APPLE_SERVICES_ID,
    process.env.EXPO_PUBLIC_APPLE_REDIRECT_URL,
  ),
};
