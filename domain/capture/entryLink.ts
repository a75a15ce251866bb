import { MAX_NOTE_LENGTH, MAX_PAYEE_LENGTH } from '../ledger/entry';
import type { Prefill } from '../ledger/entryDraft';
import type { Ledger } from '../ledger/ledger';
import { currencyOfSign } from '../reading/currencySigns';
import { fold } from '../values/text';
import {
  readTypedAmount,
  toTypedAmount,
  withLatinDigits,
  type DecimalMark,
} from '../values/typedAmount';

const FIELDS = ['amount', 'currency', 'payee', 'note', 'category', 'ledger'] as const;
export type EntryLink = Partial<Record<(typeof FIELDS)[number], string>>;

export interface LinkProblem {
  reason: 'amount' | 'noAmount' | 'currency' | 'ledger' | 'tooLong';
  /** The part of the link that was wrong. */
  text: string;
}

const LONGEST_VALUE = 40;
/** Phones' automations pass an amount as they would show it: "$6.50", "6,50 €". */
const AMOUNT_WITH_SIGN = /^([^\d.,]*)([\d.,'’\s]*\d)(\D*)$/;

/** A route's parameters that an entry can use. Of a repeated one, the first counts. */
export const toEntryLink = (params: Record<string, unknown>): EntryLink =>
  Object.fromEntries(
    FIELDS.flatMap((name) => {
      const [value] = [params[name]].flat();
      return typeof value === 'string' ? [[name, value.trim()]] : [];
    }),
  );

/** Two ledgers with one name are no answer: the entry could land in the wrong one. */
function ledgerCalled(ledgers: readonly Ledger[], called: string): Ledger | undefined {
  const named = ledgers.filter(
    ({ kind, name }) => fold(kind === 'sub' ? name : kind) === fold(called),
  );
  return ledgers.find(({ id }) => id === called) ?? (named.length === 1 ? named[0] : undefined);
}

/** The most readable way for a link to name a ledger. */
export function ledgerInLink(ledgers: readonly Ledger[], { id, kind, name }: Ledger): string {
  const called = kind === 'sub' ? name : kind;
  return ledgerCalled(ledgers, called)?.id === id ? called : id;
}

function readAmount(text: string, stated: string | null, home: string, mark: DecimalMark) {
  const parts = text.length <= LONGEST_VALUE && AMOUNT_WITH_SIGN.exec(withLatinDigits(text));
  if (!parts) return null;
  const [, before = '', digits = '', after = ''] = parts;
  const sign = (before + after).trim();
  const currency = sign ? currencyOfSign(sign, stated ?? home) : (stated ?? home);
  if (!currency || (stated && currency !== stated)) return null;
  const { amount } = readTypedAmount(digits, currency, mark);
  if (!amount) return null;
  return { amount: toTypedAmount(amount, currency), ...(!!sign && { currency }) };
}

/** What a link asks for. With a problem, `prefill` still holds all that could be read. */
export function readEntryLink(
  link: EntryLink,
  ledgers: readonly Ledger[],
  fallback: Ledger,
  mark: DecimalMark,
): { ledger: Ledger; prefill: Prefill; problem: LinkProblem | null } {
  const { payee = '', note = '' } = link;
  const named = link.ledger ? ledgerCalled(ledgers, link.ledger) : fallback;
  const ledger = named ?? ledgers.find(({ kind }) => kind === 'personal') ?? fallback;
  const currency = link.currency ? currencyOfSign(link.currency, ledger.currency) : null;
  const money = readAmount(link.amount ?? '', currency, ledger.currency, mark);

  const faults: [LinkProblem['reason'], boolean, string?][] = [
    ['ledger', !named, link.ledger],
    ['currency', !!link.currency && !currency, link.currency],
    ['noAmount', link.amount === ''],
    ['amount', !!link.amount && !money, link.amount],
    ['tooLong', payee.length > MAX_PAYEE_LENGTH || note.length > MAX_NOTE_LENGTH],
  ];
  const [reason, , text = ''] = faults.find(([, found]) => found) ?? [];

  return {
    ledger,
    prefill: {
      payee: cutTo(MAX_PAYEE_LENGTH, payee),
      note: cutTo(MAX_NOTE_LENGTH, note),
      ...(!!link.category && { categoryId: link.category }),
      ...(!!currency && { currency }),
      ...money,
    },
    problem: reason ? { reason, text: cutTo(LONGEST_VALUE, text) } : null,
  };
}

/** Never ends on half of an emoji, which could not be stored. */
export const cutTo = (length: number, text: string): string =>
  text.slice(0, length).replace(/[\ud800-\udbff]$/, '');

export const toQuery = (link: EntryLink): string =>
  FIELDS.flatMap((name) => (link[name] ? `${name}=${encodeURIComponent(link[name])}` : [])).join(
    '&',
  );
