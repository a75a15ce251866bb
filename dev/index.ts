import '@expo/metro-runtime';
import './browserGaps';
import { router } from 'expo-router';
import { indexedDBLocalPersistence } from 'firebase/auth';
import { createBackend } from '@/src/api/backend';
import { start } from '@/src/start';
import { connectToEmulators, signInAs } from './emulated';
import { onPanelMessage } from './panel/bridge';
import { portsAroundApp } from './ports';
import { standIns } from './standIns';
import { setFontScale } from './textSize';

const firebase = connectToEmulators(
  portsAroundApp(Number(location.port)),
  indexedDBLocalPersistence,
);

start({ backend: createBackend(firebase), services: standIns });

onPanelMessage('signInAs', (userId: string) => void signInAs(firebase, userId));
onPanelMessage('fontScale', setFontScale);
onPanelMessage('open', (link: string) => router.navigate(link));
