import { expect } from '../support';
import type { Phone } from '../support/phone';

/** A signed-in phone, reopened at one of its screens. */
export async function at(path: string, opening: Promise<Phone>) {
  const phone = await opening;
  await phone.page.goto(path);
  return phone;
}

export async function chooseCurrency(phone: Phone, code: string) {
  await phone.tap(/^Currency: /);
  await phone.page.getByRole('searchbox').fill(code);
  await phone.choose(new RegExp(code));
}

export async function draftExpense(phone: Phone, title: string, amount: string, payer?: string) {
  await phone.tap('Add an expense');
  await phone.field('Amount').fill(amount);
  await phone.field('What for').fill(title);
  if (payer) await phone.choose(payer);
}

export async function submit(phone: Phone, label = 'Save expense') {
  await phone.tap(label);
  await expect(phone.button(label)).toBeHidden();
}

export const expense = (phone: Phone, title: string) =>
  phone.testId('trip-expense').filter({ hasText: title });

export const tickBox = (phone: Phone, name: string | RegExp) =>
  phone.page.getByRole('checkbox', { name });

/** The plan as it reads aloud, with a ✓ after each transfer that is paid. */
export const expectPlan = (phone: Phone, transfers: string[]) =>
  expect
    .poll(() =>
      phone
        .testId('plan')
        .getByRole('checkbox')
        .evaluateAll((rows) =>
          rows.map((row) => row.ariaLabel + (row.ariaChecked === 'true' ? ' ✓' : '')),
        ),
    )
    .toEqual(transfers);

export async function chooseTripOption(phone: Phone, label: string) {
  await phone.tap('Trip options');
  await phone.tap(label);
  await phone.button('Cancel').waitFor();
  await phone.tap(label);
}
