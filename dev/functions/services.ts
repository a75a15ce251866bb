import type { ServerServices } from '@/functions/src/createFunctions';
import { smtpMailer } from '@/functions/src/signIn/mailer';
import { HOST } from '../ports';
import { ports } from '../stack/settings';
import { appleId } from './appleId';
import { push } from './push';
import { stores } from './stores';

export const devServices: ServerServices = {
  now: () => Date.now(),
  push,
  stores,
  signIn: {
    sendMail: smtpMailer(() => ({
      url: `smtp://${HOST}:${ports.smtp}`,
      from: 'Twopurse <hello@twopurse.example>',
    })),
    apple: appleId,
    codeKey: () => 'local',
    // Every local request comes from one address.
    codesPerNetworkAnHour: 10_000,
    secrets: [],
  },
};
