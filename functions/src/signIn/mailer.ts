import { createTransport } from 'nodemailer';
import { SECOND } from '@/domain/values/duration';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const TIMEOUT = 10 * SECOND;

/** Settings are read at each send, because secrets exist only while a function runs. */
export const smtpMailer =
  (settings: () => { url: string; from: string }): Mailer =>
  async ({ to, ...mail }) => {
    const { url, from } = settings();
    // Given a URL, nodemailer takes its options from that URL alone.
    const server = new URL(url);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      server.searchParams.set(option, String(TIMEOUT));
    }
    await createTransport(server.href).sendMail({ ...mail, from, to: { name: '', address: to } });
  };
