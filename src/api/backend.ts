import { createAuthApi } from './auth';
import { createCaller } from './calls';
import type { Firebase } from './firebase';
import { createRemote } from './remote';

/** All that the rest of the app knows of Firebase. */
export const createBackend = (firebase: Firebase) => ({
  auth: createAuthApi(firebase),
  call: createCaller(firebase),
  remoteFor: (userId: string) => createRemote(firebase, userId),
});

export type Backend = ReturnType<typeof createBackend>;
