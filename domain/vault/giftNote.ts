import { z } from 'zod';
import { MAX_ITEM_LENGTH, type ListItem } from '../couple/lists';
import type { Household } from '../household/household';
import { MAX_NOTE_LENGTH } from '../ledger/entry';
import type { Stored } from '../records/envelope';
import { currencySchema } from '../values/currency';
import { daySchema } from '../values/day';
import { positiveAmountSchema } from '../values/money';
import { idSchema, MAX_NAME_LENGTH, nameSchema, optionalText, requiredText } from '../values/text';
import { optionalAmountField, type DecimalMark } from '../values/typedAmount';

export const giftNoteSchema = z.strictObject({
  /** Empty for a partner, whose name comes from the household and goes with their account. */
  recipient: optionalText(MAX_NAME_LENGTH),
  /** The household whose other member it is for. */
  partnerIn: idSchema.nullable(),
  /** Empty once the person whose wish it was has deleted their account. */
  idea: optionalText(MAX_ITEM_LENGTH),
  /** The household from whose wishlist `idea` was copied, until it is reworded. */
  wishedIn: idSchema.nullable(),
  details: optionalText(MAX_NOTE_LENGTH),
  price: positiveAmountSchema.nullable(),
  currency: currencySchema,
  /** The day to give it. */
  date: daySchema.nullable(),
  bought: z.boolean(),
});
export type GiftNoteFields = z.infer<typeof giftNoteSchema>;
export type GiftNote = Stored<GiftNoteFields>;

export const giftFormSchema = (currency: string, mark: DecimalMark) =>
  giftNoteSchema.pick({ details: true, date: true, bought: true }).extend({
    recipient: nameSchema,
    idea: requiredText(MAX_ITEM_LENGTH),
    price: optionalAmountField(currency, mark).transform((price) => price || null),
  });

/** Taking on one wish twice makes one note. */
export const wishNoteId = (wish: ListItem): string => `wish_${wish.id}`;

export const noteForWish = (wish: ListItem, { id, currency }: Household): GiftNoteFields => ({
  recipient: '',
  partnerIn: id,
  idea: wish.text,
  wishedIn: id,
  details: '',
  price: wish.price,
  currency,
  date: null,
  bought: false,
});
