import { useLocalSearchParams, useRouter } from 'expo-router';
import { z } from 'zod';
import type { Selection } from '@/domain/insights/selection';
import type { Ledger } from '@/domain/ledger/ledger';
import { daysBetween, daySchema, type DayRange } from '@/domain/values/day';
import { idSchema } from '@/domain/values/text';

/** A figure of Insights, as the link that opens its entries. */
export interface FigureLink extends Partial<Selection> {
  range: DayRange;
  /** The days that it was compared with. */
  against?: DayRange;
  /** The figure is the person's share of a household, valued in this private ledger's currency. */
  shareFor?: string;
}

const MOST_DAYS = 31;

const spell = ({ first, last }: DayRange) => `${first}_${last}`;
const rangeSchema = z
  .string()
  .transform((text): unknown => text.split('_'))
  .pipe(z.tuple([daySchema, daySchema]))
  .transform(([first, last]) => ({ first, last }))
  .refine(({ first, last }) => first <= last && daysBetween(first, last) < MOST_DAYS);

const linkSchema = z.object({
  range: rangeSchema,
  against: rangeSchema.optional(),
  flow: z.enum(['spending', 'income']).optional(),
  categoryId: idSchema.optional(),
  payeeKey: z.string().optional(),
  shareFor: idSchema.optional(),
});

export const useFigureLink = (): FigureLink | undefined =>
  linkSchema.safeParse(useLocalSearchParams()).data;

export function useOpenFigure() {
  const router = useRouter();
  return ({ id }: Ledger, { range, against, ...rest }: FigureLink) =>
    router.push({
      pathname: '/insights/entries',
      params: { ledger: id, range: spell(range), against: against && spell(against), ...rest },
    });
}
