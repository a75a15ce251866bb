import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useState } from 'react';
import { createRuntime, RuntimeContext, type Platform } from '@/src/hooks/session/runtime';
import { routes } from './routes';

/**
 * Android can open the screens anew in a process that has shown them before. Given the same routes
 * object, Expo Router then returns to the last screen and ignores the link that opened the app.
 */
const copyOfRoutes = () => Object.assign((file: string) => routes(file), routes);

export function start(platform: Platform) {
  let runtime: ReturnType<typeof createRuntime> | undefined;

  registerRootComponent(function Twopurse() {
    // Android also loads the bundle every half hour to redraw a widget, which must not start a sync.
    runtime ??= createRuntime(platform);
    const [context] = useState(copyOfRoutes);
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={context} />
      </RuntimeContext>
    );
  });
}
