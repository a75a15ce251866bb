import { z } from 'zod';

export const CODE_LENGTH = 6;

/** A sign-in or invite code. */
export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);
