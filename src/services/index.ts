import type { AdSlot } from './adSlot';
import type { AppleSignIn } from './appleSignIn';
import type { Billing } from './billing';
import type { Connectivity } from './connectivity';
import type { FilePicker } from './filePicker';
import type { Graphics } from './graphics';
import type { Lock } from './lock';
import type { Notifications } from './notifications';
import type { Push } from './push';
import type { QuickActions } from './quickActions';
import type { ReceiptPhotos } from './receiptPhotos';
import type { ReceiptReader } from './receiptReader';
import type { Sharing } from './sharing';
import type { KeyValueStorage } from './storage';
import type { Widgets } from './widgets';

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
  adSlot: AdSlot;
  push: Push;
  notifications: Notifications;
  lock: Lock;
  appleSignIn: AppleSignIn;
}
