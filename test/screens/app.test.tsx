import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { entryFields } from '@/dev/seed/entryFields';
import { Refusal } from '@/domain/server/refusal';
import { fakeBackend, HOUSEHOLD } from '../fakes/backend';
import { launch, pass } from './launch';

async function press(name: string | RegExp, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await act(async () => void fireEvent.press(control));
  await pass(100);
}

it('shows a refused sign-in beside the form, and keeps the address', async () => {
  const server = fakeBackend(null);
  server.backend.call.mockRejectedValue(new Refusal('tooManyCodes', { minutes: 12 }));
  await launch(server);
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'maya@example.com');
  await press('Send code');
  expect(await screen.findByText(/Try again in 12 min/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('maya@example.com')).toBeOnTheScreen();
});

it('logs an expense from Home in three taps besides the digits', async () => {
  const server = fakeBackend();
  await launch(server);
  for (const name of ['Add an entry', '1', '2', 'Decimal mark', '5']) await press(name);
  await press('Dining', 'radio');
  await press('Save expense');

  await waitFor(() => expect(screen.getByTestId('ledger-card')).toHaveTextContent(/\$12\.50/));
  expect(screen.getByLabelText('1-day streak')).toBeOnTheScreen();
  expect(server.sent[0].fields).toMatchObject({ amount: -1250, categoryId: 'personal_dining' });
});

it('settles the balance that it shows', async () => {
  const server = fakeBackend();
  server.add(
    HOUSEHOLD.space,
    'entries',
    { id: 'shop', ...entryFields({ id: 'theo' }, HOUSEHOLD, { cost: '80', date: '2027-03-02' }) },
    'theo',
  );
  await launch({ ...server, link: '/together/household' });
  expect(screen.getByTestId('balance')).toHaveTextContent('You owe Theo$40.00');
  await press('Mark settled');
  expect(server.backend.call).toHaveBeenCalledWith(expect.objectContaining({ name: 'settle' }), {
    householdId: HOUSEHOLD.id,
    balances: [expect.objectContaining({ owedToA: -4000 })],
  });
});

// A browser forgives what a phone does not, such as text outside a Text.
it.each([
  ['/ledger', 'Ledger'],
  ['/together', 'Together'],
  ['/together/space', 'Our space'],
  ['/together/activity', 'Activity'],
  ['/plan?section=budgets', 'Plan'],
  ['/plan?section=goals', 'Plan'],
  ['/plan?section=recurring', 'Plan'],
  ['/plan?section=netWorth', 'Plan'],
  ['/trips', 'Trips'],
  ['/me', 'Me'],
])('draws %s with native components', async (link, title) => {
  await launch({ link });
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});
