import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createRuntime, RuntimeContext, type Platform } from '@/src/hooks/session/runtime';

export function start(platform: Platform) {
  const runtime = createRuntime(platform);
  const routes = require.context('../app');

  registerRootComponent(function Twopurse() {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  });
  return runtime;
}
