import { z } from 'zod';
import { nameSchema } from '../values/text';
import { categoryIdOf, type Category, type Hue } from './category';

const STARTERS = {
  groceries: ['basket', 'green'],
  dining: ['restaurant', 'coral'],
  rent: ['home', 'blue'],
  utilities: ['flash', 'amber'],
  transport: ['train', 'teal'],
  shopping: ['bag-handle', 'blue'],
  bills: ['receipt', 'amber'],
  health: ['fitness', 'pink'],
  fun: ['ticket', 'violet'],
  salary: ['cash', 'green'],
  other: ['shapes', 'slate'],
} satisfies Record<string, [icon: string, hue: Hue]>;
type StarterKey = keyof typeof STARTERS;

const STARTERS_BY_KIND = {
  household: ['groceries', 'dining', 'rent', 'utilities', 'other'],
  personal: [
    'groceries',
    'dining',
    'transport',
    'shopping',
    'bills',
    'health',
    'fun',
    'salary',
    'other',
  ],
  sub: ['shopping', 'dining', 'transport', 'bills', 'other'],
} satisfies Record<string, StarterKey[]>;

/** The phone sends the names, in its owner's language. */
export const starterNamesSchema = z.record(
  z.enum(Object.keys(STARTERS) as StarterKey[]),
  nameSchema,
);

export const starterCategories = (
  kind: keyof typeof STARTERS_BY_KIND,
  ledgerId: string,
  names: z.infer<typeof starterNamesSchema>,
): Category[] =>
  STARTERS_BY_KIND[kind].map((key, order) => ({
    id: categoryIdOf(ledgerId, key),
    ledgerId,
    name: names[key],
    icon: STARTERS[key][0],
    hue: STARTERS[key][1],
    order,
    forIncome: key === 'salary',
    mergedInto: null,
  }));
