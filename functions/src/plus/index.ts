import type { Clock } from '../platform/clock';
import { beginPurchase, claimPurchase } from './buying';
import { setTheme } from './setTheme';
import { appStoreNotifications, playNotifications } from './storeNotifications';
import type { Stores } from './stores';

export const plusFunctions = ({ stores, ...clock }: Clock & { stores: Stores }) => ({
  beginPurchase: beginPurchase(stores),
  claimPurchase: claimPurchase(stores, clock),
  appStoreNotifications: appStoreNotifications(stores, clock),
  playNotifications: playNotifications(stores, clock),
  setTheme: setTheme(clock),
});
