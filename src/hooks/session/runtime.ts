import { createContext } from 'react';
import type { Backend } from '@/src/api/backend';
import type { Services } from '@/src/services';
import { startSession } from '@/src/sync/session';
import { useRequired } from '../common/useRequired';

/** What an entry point hands to the app. */
export interface Platform {
  backend: Backend;
  services: Services;
}

export const createRuntime = (platform: Platform) => ({
  ...platform,
  session: startSession(platform.backend, platform.services),
});

export const RuntimeContext = createContext<ReturnType<typeof createRuntime> | null>(null);

export const useRuntime = () => useRequired(RuntimeContext);
export const useServices = (): Services => useRuntime().services;
