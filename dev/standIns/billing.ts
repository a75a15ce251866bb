import type { Receipt } from '@/domain/plus/calls';
import { PLANS } from '@/domain/plus/plans';
import { Refusal } from '@/domain/server/refusal';
import type { Billing, PaidPurchase } from '@/src/services/billing';
import { cannedReceipt } from '../cannedPurchase';
import { onPanelMessage } from '../panel/bridge';
import { portsAroundApp, PROJECT_ID, urlOf } from '../ports';

type Mood = 'sells' | 'waits' | 'refuses' | 'unreachable';

const PRICES = { monthly: 3.99, yearly: 29.99, lifetime: 79.99 };
const STORE_ACCOUNT = 'storeAccount';
const NOTIFICATIONS = `${urlOf(portsAroundApp(Number(location.port)).functions)}/${PROJECT_ID}/us-central1/appStoreNotifications`;

let mood: Mood = 'sells';
const waiting: Receipt[] = [];
const watchers = new Set<(purchase: PaidPurchase) => void>();

const receipts = () => JSON.parse(localStorage.getItem(STORE_ACCOUNT) ?? '[]') as Receipt[];
const paid = (receipt: Receipt): PaidPurchase => ({ receipt, finish: async () => undefined });

function charge(receipt: Receipt) {
  localStorage.setItem(STORE_ACCOUNT, JSON.stringify([...receipts(), receipt]));
  return paid(receipt);
}

async function reach<Result>(answer: () => Result) {
  if (mood === 'unreachable' || !navigator.onLine) throw new Refusal('storeUnreachable');
  return answer();
}

const held = () => reach(() => receipts().map(paid));

onPanelMessage('storeMood', (next: Mood) => {
  mood = next;
  if (mood !== 'sells') return;
  for (const purchase of waiting.splice(0).map(charge))
    watchers.forEach((watcher) => watcher(purchase));
});

onPanelMessage('storeRefund', () => {
  for (const { token } of receipts()) {
    void fetch(NOTIFICATIONS, {
      method: 'POST',
      mode: 'no-cors',
      body: new URLSearchParams({ refund: token }),
    });
  }
  localStorage.removeItem(STORE_ACCOUNT);
});

export const billing: Billing = {
  store: 'apple',
  plans: () =>
    reach(() =>
      PLANS.map((plan) => ({ plan, price: PRICES[plan], displayPrice: `$${PRICES[plan]}` })),
    ),
  purchase: (plan, buyerToken) =>
    reach(() => {
      if (mood === 'refuses') throw new Refusal('storeRefused');
      const receipt = cannedReceipt(plan, buyerToken);
      if (mood === 'sells') return charge(receipt);
      waiting.push(receipt);
      return 'pending' as const;
    }),
  entitlement: held,
  restore: held,
  watch(onPaid) {
    watchers.add(onPaid);
    return () => watchers.delete(onPaid);
  },
  manage: () => reach(() => alert('On a phone, the store’s subscriptions page opens here.')),
};
