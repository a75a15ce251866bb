import { z } from 'zod';
import { rateField } from '../fx/formRate';
import { negate } from '../values/money';
import { optionalAmountField, type DecimalMark } from '../values/typedAmount';
import { accountSchema, type AccountFields } from './account';

/** `rateTo` names the home currency when no rate to it is published, so that one has to be typed. */
export const accountFormSchema = (currency: string, mark: DecimalMark, rateTo: string | null) =>
  accountSchema
    .pick({ type: true, name: true })
    .extend({
      balance: optionalAmountField(currency, mark).pipe(z.number('required')),
      /** Overdrawn or in credit. A decimal keypad has no minus. */
      reversed: z.boolean(),
      rate: rateTo ? rateField : z.string(),
    })
    .transform(({ type, name, balance, reversed, rate }): AccountFields => ({
      type,
      name,
      currency,
      balance: reversed ? negate(balance) : balance,
      typedRate: rateTo ? { to: rateTo, rate } : null,
    }));
