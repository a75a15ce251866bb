import { z } from 'zod';
import { defineCall, nothing } from '../server/call';
import { codeSchema } from '../values/code';

export const RESEND_WAIT_SECONDS = 30;

export type SignInRefusal =
  'codeWrong' | 'codeExpired' | 'codeTriesUsed' | 'resendTooSoon' | 'tooManyCodes' | 'mailFailed';

const emailSchema = z.string().trim().toLowerCase().max(254, 'email').pipe(z.email('email'));

export const addressSchema = z.object({ email: emailSchema });

export const requestCodeCall = defineCall('requestCode', addressSchema, nothing);

export const verifyCodeCall = defineCall(
  'verifyCode',
  addressSchema.extend({ code: codeSchema }),
  z.object({ token: z.string() }),
);
