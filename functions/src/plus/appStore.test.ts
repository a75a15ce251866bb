import { generateKeyPairSync } from 'node:crypto';
import {
  AppStoreServerAPIClient,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import { appleSigner } from '@/test/stores/appleSigner';
import { appStore } from './appStore';

jest.mock('firebase-functions/logger');

// Apple's own library checks every signature here. Only its two ways to the network are replaced.
const request = jest.spyOn(AppStoreServerAPIClient.prototype, 'makeFetchRequest');
jest.spyOn(SignedDataVerifier.prototype, 'checkOCSPStatus').mockResolvedValue();

const apple = appleSigner();
const settings = {
  bundleId: 'app.twopurse',
  appleId: '42',
  issuerId: 'issuer',
  keyId: 'key',
  privateKey: generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  }),
  rootCertificates: apple.rootCertificate,
};
const store = appStore(settings);

const OURS = { bundleId: 'app.twopurse', environment: 'Production' };
const LIFETIME = { productId: 'twopurse.plus.lifetime' };
const transaction = (facts = {}, signer = apple) =>
  signer.sign({
    ...OURS,
    productId: 'twopurse.plus.monthly',
    originalTransactionId: '100',
    transactionId: '100',
    expiresDate: 1000,
    appAccountToken: 'ABC',
    ...facts,
  });

const answer = (body, status = 200) =>
  request.mockImplementation(async () => Response.json(body, { status }));
const answerStatus = (status, facts = {}) =>
  answer({
    data: [
      {
        lastTransactions: [
          { originalTransactionId: '7', status: Status.ACTIVE },
          {
            originalTransactionId: '100',
            status,
            signedTransactionInfo: transaction({
              transactionId: '101',
              expiresDate: 2000,
              ...facts,
            }),
            signedRenewalInfo: apple.sign({ ...OURS, gracePeriodExpiresDate: 3000 }),
          },
        ],
      },
    ],
  });
const verify = (token) => store.verify({ store: 'apple', plan: 'monthly', token });

beforeEach(() => answer({}, 500).mockClear());

it.each([
  [Status.ACTIVE, 2000],
  [Status.BILLING_GRACE_PERIOD, 3000],
  [Status.BILLING_RETRY, null],
  [Status.EXPIRED, null],
  [Status.REVOKED, null],
])('takes status %s from Apple, and not from the receipt', async (status, paidUntil) => {
  answerStatus(status);
  expect(await verify(transaction())).toEqual({
    id: '100',
    orderId: '101',
    paidUntil,
    buyerToken: 'abc',
  });
  expect(request.mock.calls[0][0]).toBe('/inApps/v1/subscriptions/100');
});

it('gives a lifetime purchase for ever, until it is refunded', async () => {
  answer({ signedTransactionInfo: transaction(LIFETIME) });
  expect((await verify(transaction(LIFETIME))).paidUntil).toBe('forever');
  answer({ signedTransactionInfo: transaction({ ...LIFETIME, revocationDate: 5 }) });
  expect((await verify(transaction(LIFETIME))).paidUntil).toBeNull();
});

it('asks the sandbox about a purchase made in it', async () => {
  answerStatus(Status.ACTIVE, { environment: 'Sandbox' });
  expect((await verify(transaction({ environment: 'Sandbox' }))).paidUntil).toBe(2000);
  expect(request.mock.contexts.map(({ urlBase }) => urlBase)).toEqual([
    expect.stringContaining('sandbox'),
  ]);
});

it.each([
  ['signed by someone else', transaction({}, appleSigner())],
  ['altered', transaction().replace(/\..*\./, `.${transaction(LIFETIME).split('.')[1]}.`)],
  ['for another app', transaction({ bundleId: 'app.other' })],
  ['for another product', transaction({ productId: 'coins' })],
  ['from a local test store', transaction({ environment: 'Xcode' })],
  ['from the dev store', 'canned.lifetime.1.buyer'],
])('refuses a receipt %s without asking Apple', async (_, token) => {
  await expect(verify(token)).rejects.toThrow('purchaseInvalid');
  expect(request).not.toHaveBeenCalled();
});

it('tells an outage from a refusal', async () => {
  await expect(verify(transaction())).rejects.toThrow('storeUnreachable');
});

it('follows only signed notifications, and believes Apple over a late one', async () => {
  const notification = (data, signer = apple) => ({
    signedPayload: signer.sign({
      notificationType: 'DID_RENEW',
      data: { ...OURS, appAppleId: 42, ...data },
    }),
  });
  const renewal = { signedTransactionInfo: transaction() };
  answerStatus(Status.REVOKED);
  expect(await store.follow(notification(renewal))).toMatchObject({ id: '100', paidUntil: null });
  expect(await store.follow(notification({}))).toBeNull();
  await expect(store.follow(notification(renewal, appleSigner()))).rejects.toThrow(
    'purchaseInvalid',
  );
  await expect(store.follow('hello')).rejects.toThrow('purchaseInvalid');
});

it.each(Object.keys(settings))('is not configured without %s', (name) => {
  expect(appStore({ ...settings, [name]: '' })).toBeNull();
});
