import {
  deepLinkToSubscriptions,
  endConnection,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type ProductOrSubscription,
  type Purchase,
} from 'expo-iap';
import { Linking, Platform } from 'react-native';
import { planOf, PLANS, productIdOf, type Plan } from '@/domain/plus/plans';
import { Refusal, type RefusalReason } from '@/domain/server/refusal';
import type { Billing, PaidPurchase } from '../billing';

const store = Platform.OS === 'ios' ? 'apple' : 'google';
const PLAY_SUBSCRIPTIONS = 'https://play.google.com/store/account/subscriptions';

const REASONS: Partial<Record<ErrorCode, RefusalReason>> = {
  [ErrorCode.AlreadyOwned]: 'purchaseOwned',
  [ErrorCode.ConnectionClosed]: 'storeUnreachable',
  [ErrorCode.InitConnection]: 'storeUnreachable',
  [ErrorCode.NetworkError]: 'storeUnreachable',
  [ErrorCode.QueryProduct]: 'storeUnreachable',
  [ErrorCode.RemoteError]: 'storeUnreachable',
  [ErrorCode.ServiceDisconnected]: 'storeUnreachable',
  [ErrorCode.ServiceError]: 'storeUnreachable',
  [ErrorCode.ServiceTimeout]: 'storeUnreachable',
  [ErrorCode.SyncError]: 'storeUnreachable',
  [ErrorCode.ItemUnavailable]: 'storeNotConfigured',
  [ErrorCode.SkuNotFound]: 'storeNotConfigured',
};

const codeOf = (error: unknown) =>
  (error as { code?: ErrorCode } | null)?.code ?? ErrorCode.Unknown;

/** Connecting again costs nothing, and Google Play drops its connection whenever it updates. */
async function connected<Result>(ask: () => Promise<Result>): Promise<Result> {
  try {
    if (!(await initConnection())) throw new Refusal('storeRefused');
    return await ask();
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal(REASONS[codeOf(error)] ?? 'storeRefused');
  }
}

const paidAmong = (purchases: Purchase[]): PaidPurchase[] =>
  purchases.flatMap((purchase) => {
    const [plan, token] = [planOf(purchase.productId), purchase.purchaseToken];
    if (!plan || !token || purchase.purchaseState !== 'purchased') return [];
    const acknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
    return {
      receipt: { store, plan, token },
      async finish() {
        if (!acknowledged) await finishTransaction({ purchase, isConsumable: false });
      },
    };
  });

const productsFor = async (plans: readonly Plan[]): Promise<ProductOrSubscription[]> =>
  (await fetchProducts({ skus: plans.map(productIdOf), type: 'all' })) ?? [];

/** Google sells a subscription through offers. The one with a single phase is its plain price. */
const basePlanOf = (product: ProductOrSubscription | undefined) =>
  product?.platform === 'android' && product.type === 'subs'
    ? product.subscriptionOffers.find(
        ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
      )
    : undefined;

async function pay(plan: Plan, buyerToken: string) {
  const sku = productIdOf(plan);
  const apple = { sku, appAccountToken: buyerToken };
  const google = { skus: [sku], obfuscatedAccountId: buyerToken };
  if (plan === 'lifetime') return requestPurchase({ type: 'in-app', request: { apple, google } });

  const offerToken = basePlanOf((await productsFor([plan]))[0])?.offerTokenAndroid;
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return requestPurchase({
    type: 'subs',
    request: { apple, google: { ...google, subscriptionOffers } },
  });
}

const held = async () => paidAmong(await getAvailablePurchases());

/** The product that a `purchase` call is waiting for. */
let awaited: string | undefined;
let requestOpen = false;

/**
 * The outcome comes through the listeners, and on Android a phone whose clock is fast gets no other
 * answer. iOS tells them of a transaction only once, so a repeated one comes from the request alone.
 */
async function outcomeOfPaying(plan: Plan, buyerToken: string): Promise<Purchase[]> {
  const sku = productIdOf(plan);
  const listeners: { remove(): void }[] = [];
  [awaited, requestOpen] = [sku, true];
  try {
    return await new Promise((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener((purchase) => purchase.productId === sku && resolve([purchase])),
        purchaseErrorListener((error) => error.productId === sku && reject(error)),
      );
      pay(plan, buyerToken)
        .finally(() => (requestOpen = false))
        .then((answer) => resolve([answer ?? []].flat()), reject);
    });
  } finally {
    awaited = undefined;
    listeners.forEach((listener) => listener.remove());
  }
}

async function buy(plan: Plan, buyerToken: string) {
  try {
    return paidAmong(await outcomeOfPaying(plan, buyerToken))[0] ?? 'pending';
  } catch (error) {
    const code = codeOf(error);
    if (code === ErrorCode.UserCancelled) return 'cancelled';
    if (code === ErrorCode.DeferredPayment || code === ErrorCode.Pending) return 'pending';
    throw error;
  }
}

/** iOS gives no reason when it cannot refresh, and what the phone already holds is still good. */
async function restore() {
  const [refresh] = await Promise.allSettled([restorePurchases()]);
  const purchases = await held();
  if (refresh.status === 'rejected' && purchases.length === 0)
    throw new Refusal('storeUnreachable');
  return purchases;
}

export const billing: Billing = {
  store,

  plans: () =>
    connected(async () => {
      const products = await productsFor(PLANS);
      return PLANS.flatMap((plan) => {
        const product = products.find(({ id }) => id === productIdOf(plan));
        const { displayPrice, price = null } = basePlanOf(product) ?? product ?? {};
        return displayPrice ? { plan, displayPrice, price } : [];
      });
    }),

  async purchase(plan, buyerToken) {
    // A request that was never answered blocks the next one for as long as its connection lasts.
    if (requestOpen) await Promise.allSettled([endConnection()]);
    return connected(() => buy(plan, buyerToken));
  },

  entitlement: () => connected(held),

  restore: () => connected(restore),

  watch(onPaid) {
    const subscription = purchaseUpdatedListener((purchase) => {
      if (purchase.productId !== awaited) paidAmong([purchase]).forEach((paid) => onPaid(paid));
    });
    return () => subscription.remove();
  },

  // The library's Android link needs the subscription's id, which a phone that did not buy it lacks.
  manage: () =>
    connected(async () => {
      await (store === 'apple' ? deepLinkToSubscriptions() : Linking.openURL(PLAY_SUBSCRIPTIONS));
    }),
};
