import { fireEvent, screen } from 'expo-router/testing-library';
import { ruleFields } from '@/dev/seed/ruleFields';
import { fakeBackend, HOUSEHOLD } from '@/test/fakes/backend';
import { launch, pass } from '@/test/screens/launch';

it('keeps an exact share of 40 at 40 in a currency with other decimals', async () => {
  const { backend, add, held } = fakeBackend();
  backend.call.mockResolvedValue([{ date: '2027-03-18', base: 'USD', rates: { JPY: '150' } }]);
  add(HOUSEHOLD.space, 'recurringRules', {
    id: 'rent',
    ...ruleFields({ id: 'maya' }, HOUSEHOLD, {
      cost: '9000',
      nextDate: '2027-04-01',
      split: { mode: 'exact', shareA: 4000 },
    }),
  });
  await launch({ backend, link: '/recurring-rule?ledger=ours&id=rent' });

  fireEvent.changeText(screen.getByLabelText('Amount'), '9000');
  fireEvent.press(screen.getByLabelText(/^Currency: USD/));
  await pass(100);
  fireEvent.press(screen.getByText('JPY'));
  await pass(100);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await pass(100);

  expect(held(HOUSEHOLD.space, 'recurringRules', 'rent')).toMatchObject({
    currency: 'JPY',
    amount: -9000,
    split: { shareA: 40 },
  });
});
