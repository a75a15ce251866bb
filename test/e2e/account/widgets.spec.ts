import { addBudgets } from '@/dev/seed/budgets';
import { grantPlus } from '@/dev/seed/plus';
import { addEntries, addPerson, expect, test } from '../support';
import { openInPanel } from './panel';

async function at480Of500(openPhone) {
  const maya = await addPerson('Maya');
  await addBudgets(maya, maya.personal, [{ limit: '500', from: '2026-01' }]);
  await addEntries(maya, maya.personal, [
    { cost: '480', date: '2026-01-20', category: 'groceries' },
  ]);
  const panel = await openInPanel(openPhone, maya, {
    clock: '2026-01-31T12:00Z',
    timezoneId: 'UTC',
  });
  await expect(panel.widget('small')).toContainText('$480.00$20.00 left');
  return { maya, ...panel };
}

test('acceptance 11: with masking on, the widgets show ••• instead of amounts', async ({
  openPhone,
}) => {
  const { maya, phone, widget } = await at480Of500(openPhone);
  await expect(widget('large')).toContainText('This size comes with Plus');
  await grantPlus(maya);
  await expect(widget('large')).toContainText('Groceries$480.00');

  await phone.openTab('Me');
  await phone.tap(/^Widgets/);
  await phone.page.getByRole('switch', { name: 'Hide amounts' }).click();
  for (const size of ['small', 'medium', 'large']) {
    for (const drawn of [widget(size), phone.testId(`${size}-preview`)]) {
      await expect(drawn).toContainText('•••');
      await expect(drawn).not.toContainText(/\$|480|500|20/);
    }
  }

  await test.step('signing out clears them', async () => {
    await phone.untilAllSent();
    await phone.tap('Back');
    await phone.tap('Sign out');
    await phone.button('Cancel').waitFor();
    await phone.tap('Sign out');
    await expect(widget('small')).toHaveText('TwopurseSign in to see your month.');
  });
});

test('a widget opens Entry, follows a delete, and turns the month with the app closed', async ({
  openPhone,
}) => {
  const { page, phone, widget } = await at480Of500(openPhone);
  await widget('small').click();
  await phone.typeAmount('5');
  await phone.saveEntry();
  await expect(widget('small')).toContainText('$485.00$15.00 left');
  await phone.entry('$5.00').click();
  await phone.tap('Delete');
  await expect(widget('small')).toContainText('🔥 1Spent in January$480.00');

  await page.locator('#app').evaluate((app) => app.remove());
  await page.clock.setSystemTime('2026-02-01T00:00Z');
  await expect(widget('small')).toContainText('🔥 1Spent in February$0.00$500.00 left');
  await page.clock.setSystemTime('2026-02-02T00:00Z');
  await expect(widget('small')).toContainText('🔥 0');
});
