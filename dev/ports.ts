export const HOST = '127.0.0.1';

/** The `demo-` prefix keeps every Firebase tool away from real projects. */
export const PROJECT_ID = 'demo-twopurse';

const NAMES = [
  'panel',
  'app',
  'auth',
  'firestore',
  'functions',
  'smtp',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
] as const;

export type Ports = Record<(typeof NAMES)[number], number>;

/** A local stack takes a run of ports, so the app finds the emulators from its own address. */
export const portsFrom = (first: number) =>
  Object.fromEntries(NAMES.map((name, offset) => [name, first + offset])) as Ports;

export const portsAroundApp = (appPort: number): Ports => portsFrom(appPort - NAMES.indexOf('app'));

export const urlOf = (port: number): string => `http://${HOST}:${port}`;
