import { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';
import { planOf, productIdOf } from '@/domain/plus/plans';
import { Refusal } from '@/domain/server/refusal';
import { SECOND } from '@/domain/values/duration';
import { refuseFailure } from './storeFailure';
import type { Store, StorePurchase } from './stores';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

const PURCHASED = 0;
const ONE_TIME_PRODUCT = 2;
/** A cancelled subscription runs to the end of what was paid for. */
const PAID_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
});

const productSchema = z.object({
  purchaseState: z.int(),
  orderId: z.string().optional(),
  obfuscatedExternalAccountId: z.string().optional(),
});

const aboutToken = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: aboutToken.optional(),
  oneTimeProductNotification: aboutToken.optional(),
  voidedPurchaseNotification: aboutToken
    .extend({ orderId: z.string(), productType: z.int() })
    .optional(),
});

const unknownTokenSchema = z.object({ status: z.literal([400, 404, 410]) });
const refuse = refuseFailure((error) => unknownTokenSchema.safeParse(error).success);

/** Asks as the functions' own service account, which the Play Console must have invited. */
export function googlePlay(packageName: string): Store | null {
  if (!packageName) return null;
  const auth = new GoogleAuth({ scopes: SCOPE });

  async function read(kind: string, token: string) {
    const url = `${API}/${packageName}/purchases/${kind}/tokens/${encodeURIComponent(token)}`;
    return (await auth.request<unknown>({ url, timeout: 15 * SECOND })).data;
  }

  async function subscription(token: string): Promise<StorePurchase> {
    const answer = subscriptionSchema.parse(await read('subscriptionsv2', token));
    const item = answer.lineItems.find(({ productId }) => planOf(productId));
    if (!item) throw new Refusal('purchaseInvalid');
    return {
      id: token,
      orderId: item.latestSuccessfulOrderId ?? null,
      paidUntil: PAID_STATES.includes(answer.subscriptionState) ? (item.expiryTime ?? null) : null,
      buyerToken: answer.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    };
  }

  async function lifetime(token: string): Promise<StorePurchase> {
    const answer = productSchema.parse(await read(`products/${productIdOf('lifetime')}`, token));
    return {
      id: token,
      orderId: answer.orderId ?? null,
      paidUntil: answer.purchaseState === PURCHASED ? 'forever' : null,
      buyerToken: answer.obfuscatedExternalAccountId ?? null,
    };
  }

  async function follow(notification: unknown) {
    const news = notificationSchema.safeParse(notification).data;
    if (news?.packageName !== packageName) return null;
    if (news.subscriptionNotification)
      return subscription(news.subscriptionNotification.purchaseToken);
    if (news.oneTimeProductNotification)
      return lifetime(news.oneTimeProductNotification.purchaseToken);
    if (!news.voidedPurchaseNotification) return null;

    const { purchaseToken: id, productType, orderId } = news.voidedPurchaseNotification;
    // A subscription outlives the refund of an earlier payment. A lifetime purchase has only one.
    const purchase =
      productType === ONE_TIME_PRODUCT
        ? { id, orderId, paidUntil: null, buyerToken: null }
        : await subscription(id);
    return { ...purchase, refundedOrderId: orderId };
  }

  return {
    verify: ({ plan, token }) =>
      (plan === 'lifetime' ? lifetime : subscription)(token).catch(refuse),
    follow: (notification) => follow(notification).catch(refuse),
  };
}
