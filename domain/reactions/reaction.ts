import { z } from 'zod';
import { seatSchema } from '../household/split';
import type { Stored } from '../records/envelope';
import { idSchema } from '../values/text';

export const EMOJIS = ['❤️', '👍', '😋', '🎉', '😅', '🤔'] as const;
export const MAX_REACTION_NOTE_LENGTH = 140;
// A pattern, because a length in the Firestore rules counts an emoji as two.
const SHORT_ENOUGH = new RegExp(`^[\\s\\S]{0,${MAX_REACTION_NOTE_LENGTH}}$`, 'u');

export const reactionSchema = z.strictObject({
  entryId: idSchema,
  seat: seatSchema,
  emoji: z.enum(EMOJIS).nullable(),
  note: z.string().trim().regex(SHORT_ENOUGH, 'tooLong'),
});
export type Reaction = Stored<z.infer<typeof reactionSchema>>;
