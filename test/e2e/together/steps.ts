import { expect } from '../support';
import type { Phone } from '../support/phone';

export const checkbox = ({ page }: Phone, name: string) => page.getByRole('checkbox', { name });

export const event = (phone: Phone, hasText: string) => phone.testId('event').filter({ hasText });

export async function openHouseholdLedger(phone: Phone) {
  await phone.openTab('Ledger');
  await phone.chooseLedger('Household');
}

export async function closeSheet(phone: Phone) {
  await phone.tap('Close');
  await expect(phone.page.getByRole('dialog')).toBeHidden();
}

export async function openList(phone: Phone, list: string) {
  await phone.openTab('Together');
  await phone.tap(new RegExp(`^${list}`));
}
