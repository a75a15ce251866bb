import { connectAuthEmulator, signInWithCustomToken, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { connectFirebase, type Firebase } from '@/src/api/firebase';
import { HOST, PROJECT_ID, urlOf, type Ports } from './ports';

export function connectToEmulators(
  ports: Ports,
  persistence: Persistence,
  appName?: string,
): Firebase {
  const firebase = connectFirebase(
    { apiKey: 'local', appId: 'local', projectId: PROJECT_ID },
    persistence,
    appName,
  );
  connectAuthEmulator(firebase.auth, urlOf(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, HOST, ports.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
}

/** The test login. Only the Auth emulator takes plain JSON for a token. */
export const signInAs = ({ auth }: Firebase, userId: string) =>
  signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
