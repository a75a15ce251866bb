import { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';
import { planOf, productIdOf } from '@/domain/plus/plans';
import { Refusal } from '@/domain/server/refusal';
import { SECOND } from '@/domain/values/duration';
import { refuseFailure } from './storeFailure';
import type { Store, StorePurchase } from './stores';

const API = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT = 15 * SECOND;

const PURCHASED = 0;
const UNACKNOWLEDGED = 0;
const ONE_TIME_PRODUCT = 2;
const states = (...names: string[]) => names.map((name) => `SUBSCRIPTION_STATE_${name}`);
/** A cancelled subscription runs to the end of what was paid for. */
const PAID_STATES = states('ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED');
const UNSTARTED_STATES = states('PENDING', 'PENDING_PURCHASE_CANCELED');

const buyerSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).optional(),
      latestSuccessfulOrderId: z.string().optional(),
    }),
  ),
  externalAccountIdentifiers: buyerSchema.optional(),
  /** Someone who subscribes again in the Play Store is known only by what they had before. */
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: buyerSchema.optional() })
    .optional(),
});

const productSchema = buyerSchema.extend({
  purchaseState: z.int(),
  acknowledgementState: z.int().optional(),
  orderId: z.string().optional(),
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

  const urlOf = (kind: string, token: string) =>
    `${API}/${packageName}/purchases/${kind}/tokens/${encodeURIComponent(token)}`;
  const read = async (kind: string, token: string) =>
    (await auth.request<unknown>({ url: urlOf(kind, token), timeout: TIMEOUT })).data;

  /** Google refunds a purchase that nobody acknowledges within three days. */
  const acknowledging = (kind: string, token: string) => () => {
    const url = `${urlOf(kind, token)}:acknowledge`;
    return auth.request({ url, method: 'POST', data: {}, timeout: TIMEOUT }).catch(refuse);
  };

  async function subscription(token: string): Promise<StorePurchase> {
    const answer = subscriptionSchema.parse(await read('subscriptionsv2', token));
    const item = answer.lineItems.find(({ productId }) => planOf(productId));
    if (!item) throw new Refusal('purchaseInvalid');
    const { subscriptionState: state, outOfAppPurchaseContext: before } = answer;
    const waiting = answer.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
    return {
      id: token,
      orderId: item.latestSuccessfulOrderId ?? null,
      paidUntil: PAID_STATES.includes(state) ? (item.expiryTime ?? null) : null,
      buyerToken:
        answer.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
        before?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId ??
        null,
      replacedId: UNSTARTED_STATES.includes(state) ? undefined : answer.linkedPurchaseToken,
      acknowledge: waiting ? acknowledging(`subscriptions/${item.productId}`, token) : undefined,
    };
  }

  async function lifetime(token: string): Promise<StorePurchase> {
    const kind = `products/${productIdOf('lifetime')}`;
    const answer = productSchema.parse(await read(kind, token));
    const waiting = answer.acknowledgementState === UNACKNOWLEDGED;
    return {
      id: token,
      orderId: answer.orderId ?? null,
      paidUntil: answer.purchaseState === PURCHASED ? 'forever' : null,
      buyerToken: answer.obfuscatedExternalAccountId ?? null,
      acknowledge: waiting ? acknowledging(kind, token) : undefined,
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
