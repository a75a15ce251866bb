import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';
import { billing } from './billing';

// expo-iap's own JavaScript runs, over a stand-in for its native module.
const events = new EventEmitter();
const mockNative = {
  endConnection: jest.fn(async () => true),
  initConnection: jest.fn(async () => true),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  syncIOS: jest.fn(async () => true),
  finishTransaction: jest.fn(),
  acknowledgePurchaseAndroid: jest.fn(),
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  },
};
jest.mock('expo-iap/build/ExpoIapModule', () => ({
  __esModule: true,
  NATIVE_ERROR_CODES: {},
  getNativeModule: () => mockNative,
  get default() {
    return mockNative;
  },
}));

const ios = Platform.OS === 'ios';
const store = ios ? 'apple' : 'google';
const YEARLY = 'twopurse.plus.yearly';
const finished = ios ? mockNative.finishTransaction : mockNative.acknowledgePurchaseAndroid;

const offer = (offerTokenAndroid, price, phases) => ({
  offerTokenAndroid,
  price,
  displayPrice: `${price} €`,
  pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
});
const purchase = (facts = {}) => ({
  id: '1',
  transactionId: '1',
  productId: YEARLY,
  purchaseState: 'purchased',
  purchaseToken: 'token',
  transactionDate: 1,
  quantity: 1,
  isAutoRenewing: true,
  store,
  ...facts,
});

beforeEach(() => {
  jest.clearAllMocks();
  const platform = Platform.OS;
  mockNative.fetchProducts.mockResolvedValue([
    { platform, id: 'twopurse.plus.lifetime', type: 'in-app', price: 80, displayPrice: '80 €' },
    {
      platform,
      id: YEARLY,
      type: 'subs',
      ...(ios ? { price: 30, displayPrice: '30 €' } : { price: 0, displayPrice: 'Free' }),
      subscriptionOffers: [offer('trial', 0, 2), offer('base', 30, 1)],
    },
  ]);
});

it('lists the plans that the store has, at its standing prices', async () => {
  expect(await billing.plans()).toEqual([
    { plan: 'yearly', price: 30, displayPrice: '30 €' },
    { plan: 'lifetime', price: 80, displayPrice: '80 €' },
  ]);
});

it('names the buyer to the store, and leaves the purchase unfinished until told', async () => {
  mockNative.requestPurchase.mockResolvedValue(ios ? purchase() : [purchase()]);
  const paid = await billing.purchase('yearly', 'buyer');
  expect(mockNative.requestPurchase.mock.lastCall[0]).toMatchObject(
    ios
      ? { type: 'subs', request: { apple: { sku: YEARLY, appAccountToken: 'buyer' } } }
      : {
          type: 'subs',
          obfuscatedAccountId: 'buyer',
          subscriptionOffers: [{ sku: YEARLY, offerToken: 'base' }],
        },
  );
  expect(paid.receipt).toEqual({ store, plan: 'yearly', token: 'token' });
  expect(finished).not.toHaveBeenCalled();
  await paid.finish();
  expect(finished).toHaveBeenCalledTimes(1);
});

it('buys Lifetime as a one-time product, and gives no receipt before it is paid', async () => {
  mockNative.requestPurchase.mockResolvedValue([purchase({ purchaseState: 'pending' })]);
  expect(await billing.purchase('lifetime', 'buyer')).toBe('pending');
  expect(mockNative.requestPurchase.mock.lastCall[0].type).toBe('in-app');
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'storeUnreachable'],
  ['already-owned', 'purchaseOwned'],
  ['billing-unavailable', 'storeRefused'],
])('takes %s as %s', async (code, outcome) => {
  mockNative.requestPurchase.mockRejectedValue(Object.assign(new Error('No'), { code }));
  expect(await billing.purchase('yearly', 'buyer').catch(({ reason }) => reason)).toBe(outcome);
});

it('asks for the Apple password only when restoring', async () => {
  mockNative.getAvailableItems.mockResolvedValue([purchase(), purchase({ productId: 'coins' })]);
  expect(await billing.entitlement()).toHaveLength(1);
  expect(mockNative.syncIOS).not.toHaveBeenCalled();
  expect(await billing.restore()).toMatchObject([{ receipt: { token: 'token' } }]);
  expect(mockNative.syncIOS).toHaveBeenCalledTimes(ios ? 1 : 0);
});

it('restores what the phone holds when the store cannot refresh it', async () => {
  const refresh = ios ? mockNative.syncIOS : mockNative.getAvailableItems;
  const restore = (held) => {
    refresh.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_UNEXPECTED' }));
    mockNative.getAvailableItems.mockResolvedValue(held);
    return billing.restore();
  };
  expect(await restore([purchase()])).toHaveLength(1);
  await expect(restore([])).rejects.toThrow('storeUnreachable');
});

describe('when only the listeners answer', () => {
  const onPaid = jest.fn();
  let transactions = 0;
  const announce = (facts = {}) =>
    events.emit('purchase-updated', purchase({ id: `new${transactions++}`, ...facts }));
  const buy = (inStore) => {
    mockNative.requestPurchase.mockImplementation(() => new Promise(() => inStore()));
    return billing.purchase('yearly', 'buyer');
  };
  beforeEach(() => void billing.watch(onPaid));
  afterEach(() => void events.removeAllListeners());

  it('hands over the payment once, and another product’s to the watcher', async () => {
    const paid = await buy(() => {
      announce({ productId: 'twopurse.plus.lifetime' });
      announce();
    });
    expect(paid.receipt.plan).toBe('yearly');
    expect(onPaid.mock.calls).toMatchObject([[{ receipt: { plan: 'lifetime' } }]]);
    expect(events.listenerCount('purchase-updated')).toBe(1);
  });

  it('reports a pending payment when it goes through', async () => {
    expect(await buy(() => announce({ purchaseState: 'pending' }))).toBe('pending');
    announce({ purchaseState: 'pending' });
    announce();
    expect(onPaid.mock.calls).toMatchObject([[{ receipt: { plan: 'yearly' } }]]);
  });

  it('hears of a cancellation, and connects afresh for the next try', async () => {
    const cancel = () =>
      events.emit('purchase-error', { code: 'user-cancelled', productId: YEARLY });
    expect(await buy(cancel)).toBe('cancelled');
    mockNative.endConnection.mockClear();
    await buy(announce);
    expect(mockNative.endConnection).toHaveBeenCalledTimes(1);
  });
});
