import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSTransactionDecodedPayload as Transaction,
} from '@apple/app-store-server-library';
import { z } from 'zod';
import { planOf } from '@/domain/plus/plans';
import { Refusal } from '@/domain/server/refusal';
import { refuseFailure } from './storeFailure';
import type { PaidUntil, Store, StorePurchase } from './stores';

interface AppStoreSettings {
  bundleId: string;
  /** The app's number in App Store Connect. */
  appleId: string;
  issuerId: string;
  keyId: string;
  privateKey: string;
  /** Apple's root certificates: DER in base64, separated by commas. */
  rootCertificates: string;
}

const notificationSchema = z.object({ signedPayload: z.string() });

const isForged = (error: unknown) =>
  error instanceof VerificationException &&
  error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;

const toPurchase = (
  id: string,
  { transactionId, revocationDate, appAccountToken }: Transaction,
  paidUntil?: PaidUntil,
): StorePurchase => ({
  id,
  orderId: transactionId ?? null,
  paidUntil: revocationDate ? null : (paidUntil ?? null),
  buyerToken: appAccountToken?.toLowerCase() || null,
});

function storeIn(environment: Environment, settings: AppStoreSettings): Store {
  const { bundleId, appleId, issuerId, keyId, privateKey, rootCertificates } = settings;
  const roots = rootCertificates.split(',').map((text) => Buffer.from(text, 'base64'));
  const verifier = new SignedDataVerifier(roots, true, environment, bundleId, Number(appleId));
  const api = new AppStoreServerAPIClient(privateKey, keyId, issuerId, bundleId, environment);
  const decode = (signed = '') => verifier.verifyAndDecodeTransaction(signed);

  async function subscription(id: string) {
    const { data: groups = [] } = await api.getAllSubscriptionStatuses(id);
    const latest = groups
      .flatMap(({ lastTransactions = [] }) => lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === id);
    if (!latest) throw new Error('The App Store does not list a subscription that it signed');

    const transaction = await decode(latest.signedTransactionInfo);
    if (latest.status === Status.BILLING_GRACE_PERIOD) {
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo ?? '');
      return toPurchase(id, transaction, renewal.gracePeriodExpiresDate);
    }
    return toPurchase(
      id,
      transaction,
      latest.status === Status.ACTIVE ? transaction.expiresDate : null,
    );
  }

  // A signature shows that a purchase was once made. Only Apple knows whether it still stands.
  async function lookUp(signedTransaction: string) {
    const { originalTransactionId: id, transactionId, productId } = await decode(signedTransaction);
    const plan = planOf(productId);
    if (!id || !transactionId || !plan) throw new Refusal('purchaseInvalid');
    if (plan !== 'lifetime') return subscription(id);
    const { signedTransactionInfo } = await api.getTransactionInfo(transactionId);
    return toPurchase(id, await decode(signedTransactionInfo), 'forever');
  }

  return {
    verify: ({ token }) => lookUp(token),
    async follow(notification) {
      const body = notificationSchema.safeParse(notification).data;
      if (!body) throw new Refusal('purchaseInvalid');
      const { data } = await verifier.verifyAndDecodeNotification(body.signedPayload);
      return data?.signedTransactionInfo ? lookUp(data.signedTransactionInfo) : null;
    },
  };
}

export function appStore(settings: AppStoreSettings): Store | null {
  if (!Object.values(settings).every(Boolean)) return null;

  // App Review buys in the sandbox, with the released app and this server.
  const inEither = <Result>(ask: (store: Store) => Promise<Result>) =>
    ask(storeIn(Environment.PRODUCTION, settings))
      .catch((error: unknown) => {
        if (!isForged(error)) throw error;
        return ask(storeIn(Environment.SANDBOX, settings));
      })
      .catch(refuseFailure(isForged));

  return {
    verify: (receipt) => inEither((store) => store.verify(receipt)),
    follow: (notification) => inEither((store) => store.follow(notification)),
  };
}
