import { act, screen } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';
import { giftFields } from '@/dev/seed/gifts';
import { newProfile } from '@/domain/account/collections';
import { ONLY } from '@/domain/records/envelope';
import { fakeBackend, PERSONAL } from '../fakes/backend';
import { fakeServices } from '../fakes/services';
import { launch, pass } from './launch';

/** Opens the app on a phone whose prompt, like a real one, takes the app out of the foreground. */
async function openLocked(link: string, biometric: boolean) {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const become = (state: AppStateStatus) =>
    act(async () => listeners.forEach((tell) => tell(state)));

  const { backend, add } = fakeBackend();
  add(PERSONAL.space, 'profile', { id: ONLY, ...newProfile('Maya', 'USD'), biometric });
  add(PERSONAL.space, 'giftNotes', { id: 'scarf', ...giftFields() });
  const [services, answers] = [fakeServices(), []];
  services.lock.askBiometrics = () => new Promise((resolve) => answers.push(resolve));
  await launch({ backend, services, link });

  async function answer(outcome: string, after = 100) {
    await become('inactive');
    await pass(after);
    await act(async () => answers.at(-1)(outcome));
    await become('active');
    await pass(100);
  }
  return { become, answer, answers, shield: services.lock.shield };
}

it('does not take its own prompt for time away, or ask again after it is cancelled', async () => {
  const { become, answer, answers } = await openLocked('/me', true);
  expect(screen.queryByText('Maya')).toBeNull();
  await answer('passed', 61_000);
  expect(screen.getByText('Maya')).toBeVisible();

  await become('background');
  await pass(60_000);
  await become('active');
  await answer('cancelled');
  expect(answers).toHaveLength(2);
  expect(screen.getByText('Twopurse is locked')).toBeVisible();
  expect(screen.queryByText('Maya')).toBeNull();
});

it('locks a link to the vault, and covers it in the app switcher, with the app lock off', async () => {
  const { become, answer, shield } = await openLocked('/vault/gift?id=scarf', false);
  expect(screen.queryByDisplayValue('Silk scarf', { includeHiddenElements: true })).toBeNull();
  await answer('passed');
  expect(screen.getByDisplayValue('Silk scarf')).toBeVisible();
  expect(shield).toHaveBeenCalled();

  await become('inactive');
  expect(screen.queryByDisplayValue('Silk scarf')).toBeNull();
});
