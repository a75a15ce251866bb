import { z } from 'zod';
import { defineCall, nothing } from '../server/call';
import { codeSchema } from '../values/code';
import { appleCodeSchema } from './apple';

export const RESEND_WAIT_SECONDS = 30;

export type SignInRefusal =
  | 'codeWrong'
  | 'codeExpired'
  | 'codeTriesUsed'
  | 'resendTooSoon'
  | 'tooManyCodes'
  | 'mailFailed'
  | 'emailTaken'
  | 'appleTaken'
  | 'appleFailed'
  | 'lastSignInMethod';

const emailSchema = z.string().trim().toLowerCase().max(254, 'email').pipe(z.email('email'));

export const addressSchema = z.object({ email: emailSchema });

export const requestCodeCall = defineCall('requestCode', addressSchema, nothing);

const codeProofSchema = addressSchema.extend({ code: codeSchema });
const sessionSchema = z.object({ token: z.string() });

export const verifyCodeCall = defineCall('verifyCode', codeProofSchema, sessionSchema);

/** Answers with a token when the phone has to sign in afresh. */
export const changeSignInCall = defineCall(
  'changeSignIn',
  z.discriminatedUnion('action', [
    codeProofSchema.extend({ action: z.literal('setEmail') }),
    z.object({ action: z.literal('keepApple'), code: appleCodeSchema }),
    /** `abandon` gives up a sign-in that was never set up, which frees it for another account. */
    z.object({ action: z.enum(['removeApple', 'abandon']) }),
  ]),
  sessionSchema.nullable(),
);
