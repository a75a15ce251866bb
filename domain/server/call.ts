import { z } from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface Call<Input = unknown, Output = unknown> {
  name: string;
  input: z.ZodType<Input>;
  output: z.ZodType<Output>;
}

export type InputOf<C extends Call> = z.infer<C['input']>;

export const defineCall = <Input, Output>(
  name: string,
  input: z.ZodType<Input>,
  output: z.ZodType<Output>,
): Call<Input, Output> => ({ name, input, output });

/** The input or output of a call that has none. */
export const nothing = z.null();

export const serverTimeCall = defineCall('serverTime', nothing, z.number());
