import { httpsCallable } from 'firebase/functions';
import type { Call } from '@/domain/server/call';
import { orRefusal } from './errors';
import type { Firebase } from './firebase';

/** Rejects with a Refusal. */
export type Caller = <Input, Output>(call: Call<Input, Output>, input: Input) => Promise<Output>;

export const createCaller =
  ({ functions }: Firebase): Caller =>
  async (call, input) => {
    const { data } = await orRefusal(httpsCallable(functions, call.name)(input));
    return call.output.parse(data);
  };
