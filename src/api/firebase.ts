import { initializeApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  appId: string;
}

export interface Firebase {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function connectFirebase(
  settings: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): Firebase {
  const app = initializeApp(settings, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    // The mirror is the cache, so Firestore holds only what a live listener needs.
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app),
  };
}
