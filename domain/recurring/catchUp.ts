import { isOwnRate } from '../fx/formRate';
import type { Converter } from '../fx/rates';
import type { EntryFields } from '../ledger/entry';
import type { Converted } from '../values/conversion';
import type { Day } from '../values/day';
import type { RuleFields } from './rule';
import { datesThrough, isDue, movedPast } from './schedule';

/** Keeps one step small. A rule that is further behind is still due after it, and takes another. */
export const OCCURRENCES_A_STEP = 100;

type NamedRule = RuleFields & { id: string };

interface Circumstances {
  today: Day;
  /** The ledger's. */
  currency: string;
  convert: Converter;
}

/** The same wherever it is derived, so that only one of several posters can create the entry. */
const occurrenceId = (ruleId: string, date: Day): string => `${ruleId}_${date}`;

/** The days whose rates `catchUp` will ask for. */
export const rateDaysOf = (rule: RuleFields, today: Day): Day[] =>
  rule.rateSource === 'same' || isOwnRate(rule)
    ? []
    : datesThrough(rule, today, OCCURRENCES_A_STEP);

/** A rate that the person gave holds for every occurrence. Otherwise each takes its own day's. */
export function moneyOn(
  date: Day,
  { amount, currency, amountHome, fxRate, rateDate, rateSource }: Converted,
  ledger: Omit<Circumstances, 'today'>,
): Converted {
  const saved = { amount, currency, amountHome, fxRate, rateDate, rateSource };
  if (isOwnRate(saved)) return saved;
  return (
    ledger.convert(amount, currency, ledger.currency, date) ?? { ...saved, rateSource: 'pending' }
  );
}

function entryOn(date: Day, rule: NamedRule, circumstances: Circumstances): EntryFields {
  const { id: recurringId, ledgerId, kind, payee, categoryId, paidBy, split } = rule;
  return {
    ...moneyOn(date, rule, circumstances),
    ...{ recurringId, ledgerId, kind, payee, categoryId, paidBy, split, date },
    note: '',
    importId: null,
    receiptPath: null,
  };
}

/** The entries that a rule owes, and where it stands after them. Phones and the server both use it. */
export function catchUp(rule: NamedRule, circumstances: Circumstances) {
  const { today } = circumstances;
  if (!isDue(rule, today)) return null;
  const dates = datesThrough(rule, today, OCCURRENCES_A_STEP);
  const latest = dates.at(-1);
  return {
    occurrences: dates.map((date) => ({
      id: occurrenceId(rule.id, date),
      fields: entryOn(date, rule, circumstances),
    })),
    advanced: latest ? movedPast(rule, latest) : { nextDate: rule.nextDate, active: false },
  };
}
