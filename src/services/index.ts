import type { Connectivity } from './connectivity';
import type { Graphics } from './graphics';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { Notifications } from './notifications';
import type { Push } from './push';
import type { Billing } from './billing';
import type { Widgets } from './widgets';
import type { ReceiptReader } from './receiptReader';
import type { ReceiptPhotos } from './receiptPhotos';
import type { QuickActions } from './quickActions';
import type { FilePicker } from './filePicker';
import type { Lock } from './lock';
import type { AppleSignIn } from './appleSignIn';

/** Everything that the app needs from the device. An entry point hands them in. */
export interface Services {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  graphics: Graphics;
  sharing: Sharing;
  filePicker: FilePicker;
  quickActions: QuickActions;
  receiptPhotos: ReceiptPhotos;
  receiptReader: ReceiptReader;
  widgets: Widgets;
  billing: Billing;
  push: Push;
  notifications: Notifications;
  lock: Lock;
  appleSignIn: AppleSignIn;
}
