import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createRuntime, RuntimeContext, type Platform } from '@/src/hooks/session/runtime';
import { routes } from './routes';

export function start(platform: Platform) {
  let runtime: ReturnType<typeof createRuntime> | undefined;

  registerRootComponent(function Twopurse() {
    // Android also loads the bundle every half hour to redraw a widget, which must not start a sync.
    runtime ??= createRuntime(platform);
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  });
}
