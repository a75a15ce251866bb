import { z } from 'zod';
import { seatSchema } from '../household/split';
import type { Stored } from '../records/envelope';
import { idSchema, optionalText } from '../values/text';

export const EMOJIS = ['❤️', '👍', '😋', '🎉', '😅', '🤔'] as const;
export const MAX_REACTION_NOTE_LENGTH = 140;

export const reactionSchema = z.strictObject({
  entryId: idSchema,
  seat: seatSchema,
  emoji: z.enum(EMOJIS).nullable(),
  note: optionalText(MAX_REACTION_NOTE_LENGTH),
});
export type Reaction = Stored<z.infer<typeof reactionSchema>>;
