import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import type { Call } from '@/domain/server/call';
import { Refusal, type RefusalReason } from '@/domain/server/refusal';

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  signedOut: 'unauthenticated',
  invalid: 'invalid-argument',
  notAllowed: 'permission-denied',
  notFound: 'not-found',
};

/** A callable that anyone may use. It checks the input and sends a refusal's reason in `details`. */
export function openCallable<Input, Output>(
  call: Call<Input, Output>,
  handle: (input: Input, request: CallableRequest) => Promise<NoInfer<Output>>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    try {
      const input = call.input.safeParse(request.data);
      if (!input.success) throw new Refusal('invalid');
      return await handle(input.data, request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { reason, values, message } = error;
      throw new HttpsError(CODES[reason] ?? 'failed-precondition', message, { reason, values });
    }
  });
}

/** A callable for signed-in people. */
export const callable = <Input, Output>(
  call: Call<Input, Output>,
  handle: (input: Input, userId: string) => Promise<NoInfer<Output>>,
  options?: CallableOptions,
) =>
  openCallable(
    call,
    (input, { auth }) => {
      if (!auth) throw new Refusal('signedOut');
      return handle(input, auth.uid);
    },
    options,
  );
