import { useState } from 'react';
import {
  convertInForm,
  quoteInForm,
  type EarlierConversion,
  type ForeignAmount,
} from '@/domain/fx/formRate';
import type { Converted } from '@/domain/values/conversion';
import { useRates } from './useRates';

/**
 * Converts a form's amount as it is typed; `<ConversionLine>` shows it. Given the record being
 * edited, it keeps that record's rate.
 */
export function useConversion(wanted: ForeignAmount, original?: EarlierConversion) {
  const { currency, homeCurrency, date } = wanted;
  const foreign = currency !== homeCurrency;
  const rates = useRates(foreign ? [date] : []);
  const [editing, setEditing] = useState(false);
  /** By pair of currencies. Null asks for the published rate in place of the record's. */
  const [chosen, setChosen] = useState<Record<string, EarlierConversion | null>>({});

  const pair = currency + homeCurrency;
  const earlier = (pair in chosen ? chosen[pair] : original) ?? null;
  const published = foreign ? rates.quote(currency, homeCurrency, date) : null;
  const quote = foreign ? quoteInForm(wanted, earlier, published) : null;
  const converted = convertInForm(wanted, earlier, published);

  return {
    wanted,
    foreign,
    converted,
    quote,
    published,
    loading: rates.loading,
    /** The person has chosen a rate, which leaving the form would lose. */
    changed: pair in chosen,
    editing,
    setEditing,
    choose(own: Converted | null) {
      setChosen({ ...chosen, [pair]: own && { ...wanted, ...own } });
      setEditing(false);
    },
    /** The fields to save. With no rate to go by, it asks for one and gives null. */
    confirm(): Converted | null {
      if (foreign && !quote) setEditing(true);
      return converted;
    },
  };
}

export type Conversion = ReturnType<typeof useConversion>;
