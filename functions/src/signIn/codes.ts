import { createHmac } from 'node:crypto';
import { getFirestore, type Timestamp } from 'firebase-admin/firestore';
import type { CallableOptions } from 'firebase-functions/https';
import type { Clock } from '../platform/clock';
import type { AppleId } from './appleId';
import type { Mailer } from './mailer';

export interface SignInServices {
  sendMail: Mailer;
  apple: AppleId;
  /** Keys the hashes, so that a copy of the database gives away no code and no address. */
  codeKey(): string;
  codesPerNetworkAnHour: number;
  secrets: CallableOptions['secrets'];
}

export type SignInContext = SignInServices & Clock;

export interface StoredCode {
  hash: string;
  triesLeft: number;
  expiresAt: number;
  deleteAt: Timestamp;
}

export const keyedHash = ({ codeKey }: Pick<SignInServices, 'codeKey'>, ...parts: string[]) =>
  createHmac('sha256', codeKey()).update(JSON.stringify(parts)).digest('hex');

export const codeRef = (context: Pick<SignInServices, 'codeKey'>, email: string) =>
  getFirestore().doc(`signInCodes/${keyedHash(context, email)}`);

/** Counts the codes sent to an address, or asked for from a network. */
export const tallyPath = (context: Pick<SignInServices, 'codeKey'>, subject: string) =>
  `tallies/${keyedHash(context, subject)}`;

export const forgetAddress = (context: Pick<SignInServices, 'codeKey'>, email: string) =>
  Promise.all([
    codeRef(context, email).delete(),
    getFirestore().doc(tallyPath(context, email)).delete(),
  ]);
