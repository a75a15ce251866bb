import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '@/functions/src/signIn/mailer';
import { HOST } from '../ports';
import { ports } from './settings';

const KEPT = 200;

/** A local SMTP server. It returns the list that it fills, newest mail first. */
export async function startInbox(onMail?: (mail: Mail) => void): Promise<Mail[]> {
  const inbox: Mail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
      inbox.unshift(mail);
      inbox.splice(KEPT);
      onMail?.(mail);
      done();
    },
  });
  await once(server.listen(ports.smtp, HOST), 'listening');
  return inbox;
}
