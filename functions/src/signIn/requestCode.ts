import { Timestamp } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { Refusal } from '@/domain/server/refusal';
import { requestCodeCall, RESEND_WAIT_SECONDS } from '@/domain/signIn/calls';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/values/duration';
import { openCallable } from '../platform/callable';
import { randomCode } from '../platform/randomCode';
import { transact } from '../platform/records';
import { readTally } from '../platform/tally';
import { codeRef, keyedHash, tallyPath, type SignInContext, type StoredCode } from './codes';

const VALID_MINUTES = 10;
const TRIES = 5;
const PER_ADDRESS = [
  { times: 5, within: HOUR },
  { times: 15, within: DAY },
];

/** Google's front end appends the caller's address; the caller can forge any before it. */
const networkOf = ({ rawRequest }: CallableRequest) =>
  String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip).replace(/^.*,\s*/, '');

const storeCode = (context: SignInContext, email: string, network: string, code: string) =>
  transact(async (transaction) => {
    const now = context.now();
    const toAddress = await readTally(transaction, tallyPath(context, email), now);
    const fromNetwork = await readTally(transaction, tallyPath(context, network), now);

    const wait = Math.max(
      toAddress.waitFor(...PER_ADDRESS),
      fromNetwork.waitFor({ times: context.codesPerNetworkAnHour, within: HOUR }),
    );
    if (wait > 0) throw new Refusal('tooManyCodes', { minutes: Math.ceil(wait / MINUTE) });
    const pause = toAddress.waitFor({ times: 1, within: RESEND_WAIT_SECONDS * SECOND });
    if (pause > 0) throw new Refusal('resendTooSoon', { seconds: Math.ceil(pause / SECOND) });

    const expiresAt = now + VALID_MINUTES * MINUTE;
    toAddress.add();
    fromNetwork.add();
    transaction.set(codeRef(context, email), {
      hash: keyedHash(context, email, code),
      triesLeft: TRIES,
      expiresAt,
      deleteAt: Timestamp.fromMillis(expiresAt),
    } satisfies StoredCode);
  });

export const requestCode = (context: SignInContext) =>
  openCallable(
    requestCodeCall,
    async ({ email }, request) => {
      const code = randomCode();
      await storeCode(context, email, networkOf(request), code);
      try {
        await context.sendMail({
          to: email,
          subject: `${code} is your Twopurse code`,
          text: `Enter ${code} in Twopurse to sign in. It works for ${VALID_MINUTES} minutes.\n\nIf you did not ask for it, you can ignore this message.`,
        });
      } catch (error) {
        // The error's text can quote the address, which stays out of the logs.
        logger.error('Sign-in mail failed', { code: (error as { code?: string }).code });
        throw new Refusal('mailFailed');
      }
      return null;
    },
    { secrets: context.secrets },
  );
