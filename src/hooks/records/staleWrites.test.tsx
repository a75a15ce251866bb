import { fireEvent, screen } from 'expo-router/testing-library';
import { ONLY } from '@/domain/records/envelope';
import { fakeBackend, HOUSEHOLD, PERSONAL } from '@/test/fakes/backend';
import { launch, pass } from '@/test/screens/launch';

// The fake server tells the phone nothing of what is added after the launch.

async function press(...names: string[]) {
  for (const name of names) {
    fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
    await pass(100);
  }
}

it('keeps a partner’s deletion of a category that this phone moves along', async () => {
  const { backend, add, held } = fakeBackend();
  const category = (id: string) => held(HOUSEHOLD.space, 'categories', id);
  await launch({ backend, link: '/categories?ledger=ours' });
  add(HOUSEHOLD.space, 'categories', { ...category('ours_dining'), mergedInto: 'ours_other' });

  await press('Reorder', 'Move Rent up');
  expect(category('ours_rent')).toMatchObject({ order: 1 });
  expect(category('ours_dining')).toMatchObject({ mergedInto: 'ours_other' });
});

it('keeps another device’s edit of a merchant rule that this phone moves along', async () => {
  const { backend, add, held } = fakeBackend();
  const addRule = (id: string, order: number, match = id) =>
    add(PERSONAL.space, 'merchantRules', {
      ...{ id, order, match },
      categoryId: 'personal_dining',
      categoryName: 'Dining',
    });
  addRule('cafe', 0);
  addRule('deli', 1);
  await launch({ backend, link: '/merchant-rules' });
  addRule('cafe', 0, 'corner cafe');

  await press('Move deli up');
  expect(held(PERSONAL.space, 'merchantRules', 'deli')).toMatchObject({ order: 0 });
  expect(held(PERSONAL.space, 'merchantRules', 'cafe')).toMatchObject({ match: 'corner cafe' });
});

it('leaves on a lock that another device turned on, when a different setting changes', async () => {
  const { backend, add, held } = fakeBackend();
  const profile = () => held(PERSONAL.space, 'profile', ONLY);
  await launch({ backend, link: '/widgets' });
  add(PERSONAL.space, 'profile', { ...profile(), biometric: true });

  fireEvent.press(screen.getByRole('switch'));
  await pass(100);
  expect(profile()).toMatchObject({ biometric: true, maskWidget: true });
});

it('adds today to a streak that this phone had not heard of', async () => {
  const { backend, add, held } = fakeBackend();
  await launch({ backend, today: '2027-03-18' });
  add(PERSONAL.space, 'streak', { id: ONLY, days: 30, lastLogDate: '2027-03-17' });

  await press('Add an entry', '5', 'Save expense');
  await pass(100);
  expect(held(PERSONAL.space, 'streak', ONLY)).toMatchObject({ days: 31 });
});
