import { addMerchantRules } from '@/dev/seed/capture';
import { addDays, dayAt } from '@/domain/values/day';
import { audit, TIGHTEST_LOOKS } from '../screens/audit';
import { addPerson, expect, records, test } from '../support';
import { chooseReceipt } from './receiptImage';

const RECOGNITION = { timeout: 60_000 };

test('acceptance 7: a receipt with a total of 23.40 fills in the amount and the merchant', async ({
  openPhone,
}) => {
  const maya = await addPerson('Maya');
  await addMerchantRules(maya, { market: 'groceries' });
  const date = addDays(dayAt(Date.now()), -1);
  const [year, month, day] = date.split('-');
  const phone = await openPhone(maya, { path: '/scan' });

  await expect(phone.text(/You can still choose a photo/)).toBeVisible();
  await chooseReceipt(phone, []);
  await expect(phone.text(/^Couldn’t read receipt/)).toBeVisible(RECOGNITION);
  await expect(phone.testId('typed-amount')).toHaveText('$0');

  await phone.tap('Scan a receipt');
  await phone.text(/You can still choose a photo/).waitFor();
  await chooseReceipt(phone, [
    ['Corner Market'],
    ['12 Harbour Street'],
    [`${month}/${day}/${year} 18:42`],
    ['Oat milk', '4.20'],
    ['Mangoes', '5.80'],
    ['Coffee beans', '11.67'],
    ['SUBTOTAL', '21.67'],
    ['TAX', '1.73'],
    ['TOTAL', '$23.40'],
    ['CASH', '50.00'],
    ['CHANGE', '26.60'],
  ]);
  await expect(phone.testId('typed-amount')).toHaveText('$23.40', RECOGNITION);
  await expect(phone.field('Payee')).toHaveValue('Corner Market');
  await expect(phone.testId('recognised')).toHaveCount(3);
  await phone.saveEntry();
  await phone.untilAllSent();
  expect(await records(maya.space, 'entries').list()).toMatchObject([
    { amount: -2340, currency: 'USD', date, categoryId: 'personal_groceries' },
  ]);

  await phone.page.reload();
  await phone.entry('Corner Market').click();
  await phone.tap('View photo');
  await expect(phone.page.getByAltText('Photo of the receipt')).toHaveJSProperty(
    'naturalWidth',
    900,
  );
  expect(await audit(phone.page.getByRole('dialog').last(), 'receipt', TIGHTEST_LOOKS)).toEqual([]);
});
