import { initializeApp } from 'firebase-admin/app';
import type { CallableFunction, CallableRequest } from 'firebase-functions/https';
import type { Call } from '@/domain/server/call';
import { createFunctions, type ServerServices } from '@/functions/src/createFunctions';
import { devServices } from '../functions/services';
import { ADMIN_ENVIRONMENT } from '../stack/settings';

Object.assign(process.env, ADMIN_ENVIRONMENT);
initializeApp();

/** The real functions, run in this process against the Auth and Firestore emulators. */
export function createServer(services: Partial<ServerServices> = {}) {
  const functions = createFunctions({ ...devServices, ...services });
  return {
    functions,
    /** Rejects with the HttpsError that a phone would get. */
    async call<Input, Output>(
      caller: { id: string } | null,
      call: Call<Input, Output>,
      data: Input,
    ): Promise<Output> {
      const callable = functions[call.name as keyof typeof functions] as CallableFunction<
        Input,
        unknown
      >;
      const request = {
        data,
        auth: caller ? { uid: caller.id } : undefined,
        rawRequest: { headers: {} },
      };
      return call.output.parse(await callable.run(request as CallableRequest<Input>));
    },
  };
}

export const server = createServer();

/** The server with its clock stopped at an instant. */
export const serverAt = (now: number) => createServer({ now: () => now });
