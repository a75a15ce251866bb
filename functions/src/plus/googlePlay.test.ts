import { googlePlay } from './googlePlay';

const mockRequest = jest.fn();
jest.mock('firebase-functions/logger');
jest.mock('google-auth-library', () => ({
  GoogleAuth: jest.fn(() => ({ request: mockRequest })),
}));

const PURCHASES =
  'https://androidpublisher.googleapis.com/androidpublisher/v3/applications/app.twopurse/purchases';
const EXPIRY = Date.UTC(2027, 1, 1, 10, 0, 0, 123);
const store = googlePlay('app.twopurse');

const answer = (data) => mockRequest.mockReset().mockResolvedValue({ data });
const subscription = (state, productId = 'twopurse.plus.yearly') => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
  lineItems: [
    { productId, expiryTime: '2027-02-01T10:00:00.123456Z', latestSuccessfulOrderId: 'GPA.1..2' },
  ],
});
const verify = (plan) => store.verify({ store: 'google', plan, token: 'token' });
const follow = (news) => store.follow({ packageName: 'app.twopurse', ...news });

it.each([
  ['ACTIVE', EXPIRY],
  ['CANCELED', EXPIRY],
  ['IN_GRACE_PERIOD', EXPIRY],
  ['PENDING', null],
  ['ON_HOLD', null],
  ['PAUSED', null],
  ['EXPIRED', null],
])('reads a subscription that is %s', async (state, paidUntil) => {
  answer(subscription(state));
  expect(await verify('yearly')).toEqual({
    id: 'token',
    orderId: 'GPA.1..2',
    paidUntil,
    buyerToken: 'buyer',
  });
  expect(mockRequest.mock.lastCall[0].url).toBe(`${PURCHASES}/subscriptionsv2/tokens/token`);
});

it.each([
  [0, 'forever'],
  [1, null],
  [2, null],
])('reads a lifetime purchase in state %s', async (purchaseState, paidUntil) => {
  answer({ purchaseState, orderId: 'GPA.1' });
  expect(await verify('lifetime')).toMatchObject({ paidUntil, buyerToken: null });
  expect(mockRequest.mock.lastCall[0].url).toBe(
    `${PURCHASES}/products/twopurse.plus.lifetime/tokens/token`,
  );
});

it.each([
  [
    'yearly',
    'subscriptions',
    subscription('ACTIVE'),
    'ACKNOWLEDGEMENT_STATE_PENDING',
    'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  ],
  ['lifetime', 'products', { purchaseState: 0 }, 0, 1],
])('can acknowledge a %s purchase that waits for it', async (plan, kind, paid, waiting, done) => {
  answer({ ...paid, acknowledgementState: waiting });
  const { acknowledge } = await verify(plan);
  expect(mockRequest).toHaveBeenCalledTimes(1);
  await acknowledge();
  expect(mockRequest.mock.lastCall[0]).toMatchObject({
    method: 'POST',
    url: `${PURCHASES}/${kind}/twopurse.plus.${plan}/tokens/token:acknowledge`,
  });
  mockRequest.mockRejectedValue(Object.assign(new Error(), { status: 409 }));
  await expect(acknowledge()).rejects.toThrow('storeUnreachable');

  answer({ ...paid, acknowledgementState: done });
  expect((await verify(plan)).acknowledge).toBeUndefined();
});

it('knows who subscribed again in the Play Store', async () => {
  const { externalAccountIdentifiers, ...anonymous } = subscription('ACTIVE');
  answer({
    ...anonymous,
    outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: externalAccountIdentifiers },
  });
  expect((await verify('yearly')).buyerToken).toBe('buyer');
});

it.each([
  ['ACTIVE', 'older'],
  ['EXPIRED', 'older'],
  ['PENDING', undefined],
  ['PENDING_PURCHASE_CANCELED', undefined],
])('says that a subscription that is %s has replaced %s', async (state, replacedId) => {
  answer({ ...subscription(state), linkedPurchaseToken: 'older' });
  expect((await verify('yearly')).replacedId).toBe(replacedId);
});

it('refuses a subscription to something else', async () => {
  answer(subscription('ACTIVE', 'newsletter'));
  await expect(verify('yearly')).rejects.toThrow('purchaseInvalid');
});

it.each([
  [400, 'purchaseInvalid'],
  [410, 'purchaseInvalid'],
  [401, 'storeUnreachable'],
  [503, 'storeUnreachable'],
  [undefined, 'storeUnreachable'],
])('takes HTTP status %s as %s', async (status, reason) => {
  mockRequest.mockRejectedValue(Object.assign(new Error(), { status }));
  await expect(verify('monthly')).rejects.toThrow(reason);
});

it('follows renewals, purchases and refunds, and ignores tests and other apps', async () => {
  const about = { purchaseToken: 'token' };
  const refund = (productType) =>
    follow({ voidedPurchaseNotification: { ...about, orderId: 'GPA.1', productType } });
  answer(subscription('ACTIVE'));
  expect((await follow({ subscriptionNotification: about })).paidUntil).toBe(EXPIRY);
  expect(await refund(1)).toMatchObject({ orderId: 'GPA.1..2', refundedOrderId: 'GPA.1' });
  answer({ purchaseState: 0 });
  expect((await follow({ oneTimeProductNotification: about })).paidUntil).toBe('forever');
  expect(await refund(2)).toMatchObject({ paidUntil: null, refundedOrderId: 'GPA.1' });
  expect(await follow({ testNotification: {} })).toBeNull();
  expect(await follow({ subscriptionNotification: about, packageName: 'app.other' })).toBeNull();
});

it('is not configured without a package name', () => {
  expect(googlePlay('')).toBeNull();
});
