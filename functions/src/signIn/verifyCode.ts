import { timingSafeEqual } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { Refusal } from '@/domain/server/refusal';
import { verifyCodeCall } from '@/domain/signIn/calls';
import { openCallable } from '../platform/callable';
import { transactThenRefuse } from '../platform/verdict';
import { codeRef, keyedHash, type SignInContext, type StoredCode } from './codes';
import { findOwnerOf } from './users';

export const spendCode = (context: SignInContext, email: string, code: string) =>
  transactThenRefuse(async (transaction) => {
    const reference = codeRef(context, email);
    const stored = (await transaction.get(reference)).data() as StoredCode | undefined;
    if (!stored || stored.expiresAt <= context.now()) return new Refusal('codeExpired');
    if (stored.triesLeft === 0) return new Refusal('codeTriesUsed');

    if (timingSafeEqual(Buffer.from(stored.hash), Buffer.from(keyedHash(context, email, code)))) {
      transaction.delete(reference);
      return null;
    }
    const triesLeft = stored.triesLeft - 1;
    transaction.update(reference, { triesLeft });
    return triesLeft > 0 ? new Refusal('codeWrong', { triesLeft }) : new Refusal('codeTriesUsed');
  });

async function userIdFor(email: string): Promise<string> {
  const known = await findOwnerOf(email);
  return (known ?? (await getAuth().createUser({ email, emailVerified: true }))).uid;
}

export const verifyCode = (context: SignInContext) =>
  openCallable(
    verifyCodeCall,
    async ({ email, code }) => {
      await spendCode(context, email, code);
      return { token: await getAuth().createCustomToken(await userIdFor(email)) };
    },
    { secrets: context.secrets },
  );
