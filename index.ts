import 'react-native-get-random-values';
import { createBackend } from '@/src/api/backend';
import { connectFirebase } from '@/src/api/firebase';
import { keepSignInWith } from '@/src/api/phonePersistence';
import { firebaseSettings } from '@/src/api/settings';
import { nativeServices } from '@/src/services/native';
import { keychain } from '@/src/services/native/keychain';
import { start } from '@/src/start';

start({
  backend: createBackend(connectFirebase(firebaseSettings(), keepSignInWith(keychain))),
  services: nativeServices,
});
