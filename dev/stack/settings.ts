import path from 'node:path';
import { HOST, portsFrom, PROJECT_ID } from '../ports';

export const ports = portsFrom(Number(process.env.TWOPURSE_PORT ?? 8300));

export const ROOT = path.resolve(__dirname, '../..');
export const inCache = (...parts: string[]): string => path.join(ROOT, '.cache', ...parts);

/** Keeps every tool off the network, and tells it which stack it belongs to. */
export const TOOL_ENVIRONMENT = {
  // Metro cannot serve a lazy bundle that lies outside dev/.
  EXPO_NO_METRO_LAZY: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  TWOPURSE_PORT: String(ports.panel),
};

/** Points firebase-admin at the emulators. */
export const ADMIN_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
  FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
  GCLOUD_PROJECT: PROJECT_ID,
  METADATA_SERVER_DETECTION: 'none',
};
