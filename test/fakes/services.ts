import type { Services } from '@/src/services';
import { ownAds } from '@/src/services/adSlot';
import { fakeReceiptReader } from './receiptReader';
import { MemoryStorage } from './storage';

const resolving = (value?: unknown) => jest.fn().mockResolvedValue(value);
const silent = () => jest.fn(() => () => undefined);

/** A device on which nothing happens by itself, and every call is recorded. */
export const fakeServices = (overrides: Partial<Services> = {}): Services => ({
  storage: new MemoryStorage(),
  connectivity: { watch: silent() },
  graphics: { load: () => new Promise(() => undefined), fallbackFonts: resolving([]) },
  sharing: { share: resolving(), clear: resolving() },
  notifications: {
    isAllowed: resolving(true),
    requestPermission: resolving(true),
    openSettings: resolving(),
    show: resolving(true),
    schedule: resolving(),
    scheduledIds: resolving([]),
    cancel: resolving(),
    clearAll: resolving(),
    onOpen: silent(),
  },
  push: { register: silent(), onReceive: silent() },
  billing: {
    store: 'apple',
    plans: resolving([]),
    purchase: resolving('cancelled'),
    entitlement: resolving([]),
    restore: resolving([]),
    watch: silent(),
    manage: resolving(),
  },
  adSlot: ownAds,
  widgets: { show: resolving(), clear: resolving() },
  receiptReader: fakeReceiptReader(),
  receiptPhotos: {
    keep: resolving(),
    uriOf: resolving(null),
    remove: resolving(),
    clear: resolving(),
  },
  quickActions: { offer: resolving(), onChosen: silent() },
  filePicker: { pick: resolving(null) },
  lock: {
    method: resolving('biometrics'),
    askBiometrics: resolving('passed'),
    askPasscode: resolving(true),
    shield: silent(),
  },
  appleSignIn: { available: true, authorize: resolving(null) },
  ...overrides,
});
