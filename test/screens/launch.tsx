import { act, renderRouter } from 'expo-router/testing-library';
import { createRuntime, RuntimeContext } from '@/src/hooks/session/runtime';
import { fakeBackend } from '../fakes/backend';
import { fakeServices } from '../fakes/services';

// The router's testing library brings Reanimated's own mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

export const pass = (milliseconds: number) =>
  act(async () => void (await jest.advanceTimersByTimeAsync(milliseconds)));

/** Starts the whole app, with native components, on a fake device and server. */
export async function launch({
  backend = fakeBackend().backend,
  services = fakeServices(),
  link = '/',
  today = '2027-03-18',
}) {
  const runtime = createRuntime({ backend, services });
  function OnThatDay({ children }) {
    // Rendering the router puts a new clock in place.
    jest.setSystemTime(new Date(`${today}T12:00`));
    return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
  }
  renderRouter('./app', { initialUrl: link, wrapper: OnThatDay });
  for (let step = 0; step < 4; step++) await pass(100);
  return services;
}
