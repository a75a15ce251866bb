import { expect } from '../support';
import type { Phone } from '../support/phone';
import { audit, TIGHTEST_LOOKS } from './audit';
import { previewStatement, type CrowdedCouple } from './people';

/** The name of a button to tap, or any other move. */
type Step = string | RegExp | ((phone: Phone) => Promise<unknown>);

const row = (id: string, hasText?: string) => (phone: Phone) =>
  phone.testId(id).filter({ hasText }).first().click();
const tab = (name: string) => (phone: Phone) => phone.openTab(name);
const choice = (name: string | RegExp) => (phone: Phone) => phone.choose(name);

/** Each screen's sheets and dialogs, with the steps that open them for the crowded couple. */
const overlaysOf = ({
  household,
  trip,
  emptyLedger,
}: CrowdedCouple): Record<string, Record<string, Step[]>> => ({
  '/ledger': {
    ledgers: [/^Ledger: /],
    month: [/^Month: /],
    'partner’s entry': [row('entry-row', '987,654,321')],
  },
  '/ledgers/personal/entries': {
    'own entry': [row('entry-row', '987,654,321')],
    'share entry': [
      row('entry-row', '987,654,321'),
      'Edit',
      /^Ledger: /,
      choice(/^Household/),
      'Save expense',
    ],
  },
  '/entry': {
    kind: [/^Kind: /],
    currency: [/^Currency: /],
    date: [/^Date: /],
    template: ['Save as template'],
    'custom split': ['9', choice('60 / 40')],
    rate: [/^Currency: /, choice(/^Euro/), row('conversion')],
    discard: ['Close'],
  },
  '/plan?section=budgets': {
    limit: [row('limit-row', '987,654')],
    contribution: [tab('Goals'), /^Add to Wolfe/],
    'own rule': [tab('Recurring'), row('rule-row', 'Linden')],
    'partner’s rule': [row('rule-row', 'Fiber')],
    period: [tab('Net worth'), /^Period: /],
    accounts: [row('account-group', '987,6')],
  },
  '/recurring-rule?ledger=personal': { 'day of the month': [/^Day of the month: /] },
  '/goal?id=fund': {
    'past contribution': [row('contribution-row')],
    'goal options': ['Goal options'],
    'delete goal': ['Goal options', 'Delete goal'],
  },
  '/together/household': { split: [/^Split /], unlink: [/^Unlink from /] },
  '/together/space': {
    'own item': ['More about Mangoes'],
    'log shopping': ['Log as expense'],
    'partner’s wish': [tab('Wishlist'), 'More about Record player'],
  },
  [`/trips/${trip.id}`]: {
    expense: [row('trip-expense')],
    'trip options': ['Trip options'],
    'finish trip': ['Trip options', 'Finish trip'],
    'pool contribution': [tab('Pool'), row('contribution')],
    'pool holder': ['Hand over'],
    'add guest': [tab('People'), 'Add guest'],
    invite: ['Invite'],
    guest: [row('trip-person', 'Guest')],
    'make organizer': [row('trip-person', 'Wolfe'), 'Make organizer'],
    arithmetic: [row('own-balance'), row('trip-balance')],
  },
  [`/ledgers/${emptyLedger.id}`]: {
    'rename ledger': ['Rename'],
    'month start': [/^Month starts on/],
    'change currency': [/^Currency/, choice(/^Euro/)],
    'delete ledger': ['Delete ledger'],
  },
  [`/categories/edit?ledger=${household.id}&id=${household.id}_groceries`]: {
    'delete category': ['Delete category'],
  },
  '/import': { 'undo import': [/^Undo the import/], columns: [previewStatement, /^Columns/] },
  '/sign-in-methods': { 'disconnect Apple': ['Disconnect'] },
  '/merchant-rules': { 'merchant rule': [row('merchant-rule')] },
  '/me': {
    name: ['Change your name'],
    'sign out': ['Sign out'],
    'delete account': ['Delete account', 'Delete my account'],
  },
  '/legal/licences': { license: [/^@babel\/runtime/] },
});

/** Opens each sheet and dialog in turn. */
export async function overlayFaults(phone: Phone, couple: CrowdedCouple): Promise<string[]> {
  const overlay = phone.page.getByRole('dialog');
  const close = overlay.getByRole('button', { name: /^(Close|Cancel|Keep editing)$/ });
  const faults = [];
  for (const [link, overlays] of Object.entries(overlaysOf(couple))) {
    await phone.page.goto(link);
    for (const [name, steps] of Object.entries(overlays)) {
      for (const step of steps) await (typeof step === 'function' ? step(phone) : phone.tap(step));
      await expect(close).toBeInViewport();
      faults.push(...(await audit(overlay, name, TIGHTEST_LOOKS)));
      await close.click();
      await expect(overlay).toBeHidden();
    }
  }
  return faults;
}
