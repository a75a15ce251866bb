import { signedAmount } from '../ledger/entry';
import { currencyOfLocale } from '../reading/currencySigns';
import type { DateOrder } from '../reading/dates';
import { monthOf } from '../values/day';
import { negate } from '../values/money';
import { readAmounts, type AmountColumn } from './amounts';
import { guessColumns } from './columns';
import { readDateColumn } from './dateColumn';
import { columnsQuestion, cutTextQuestion, secondTableQuestion } from './doubts';
import { readDrafts, type Draft } from './drafts';
import { findGroup } from './groupColumns';
import { groupLayout } from './groupLayout';
import { statementLayout, type Layout, type SeatOf } from './layout';
import { ownLayout, ownRoles } from './ownLayout';
import { seatPeople } from './people';
import type { Choices, Destination, Preview } from './preview';
import { isProblem, type Question } from './problems';
import { looksLikeEntry } from './records';
import { columnOf } from './sheet';
import { guessSigns } from './signs';
import type { Table } from './table';

/** A file from abroad writes dates as its own country does: month first only where dollars are. */
function dateHint(
  { amounts, mark }: AmountColumn,
  destination: Destination,
): DateOrder | undefined {
  if (mark === ',') return 'dmy';
  const currencies = new Set(amounts.flatMap((money) => (isProblem(money) ? [] : money.currency)));
  const atHome = [destination.currency, currencyOfLocale(destination.locale)];
  if (atHome.some((currency) => currencies.has(currency))) return undefined;
  return currencies.has('USD') ? 'mdy' : 'dmy';
}

function applyLayout(drafts: readonly Draft[], layout: Layout, seatOf?: SeatOf) {
  const result: Pick<Preview, 'entries' | 'settlements' | 'skipped'> = {
    entries: [],
    settlements: [],
    skipped: [],
  };
  for (const draft of drafts) {
    const { date, currency, category, payee, note } = draft;
    const { line } = draft.row;
    const meaning = layout.meaningOf(draft, seatOf);
    if (isProblem(meaning)) result.skipped.push({ line, reason: meaning });
    else if (meaning.kind === 'settlement') {
      const { from, amount } = meaning;
      result.settlements.push({ line, date, month: monthOf(date), from, amount, currency });
    } else {
      const { kind, rate = null, paidBy = null, split = null } = meaning;
      const amount =
        kind === 'transfer' ? draft.amount : signedAmount(kind, Math.abs(draft.amount));
      result.entries.push({
        line,
        date,
        amount,
        currency,
        kind,
        category,
        payee,
        note,
        rate,
        paidBy,
        split,
      });
    }
  }
  return result;
}

/** What importing a table would add. Call it again whenever the person changes a choice. */
export function interpret(table: Table, destination: Destination, choices: Choices = {}): Preview {
  const guessed = guessColumns(table);
  const own = ownRoles(table.header, guessed.roles);
  const group = own ? null : findGroup(table, guessed.roles);
  const sheet = { ...table, roles: choices.roles ?? own ?? group?.roles ?? guessed.roles };

  const money = readAmounts(sheet, destination, choices, !!group);
  const clues = {
    locale: destination.locale,
    hint: dateHint(money, destination),
    rewritten: !!own,
  };
  const dates = readDateColumn(columnOf(sheet, 'date'), clues, choices.dateOrder);
  const written = readDrafts(sheet, dates, money, !!own);

  const ownSigns = own && (own.includes('kind') || written.drafts.some(({ amount }) => amount < 0));
  const signs = money.signsStated || ownSigns ? null : guessSigns(written.drafts, sheet);
  const flipSigns = choices.flipSigns ?? signs?.flip ?? false;
  const drafts = flipSigns
    ? written.drafts.map((draft) => ({ ...draft, amount: negate(draft.amount) }))
    : written.drafts;

  const layout =
    (own && ownLayout(sheet, drafts, destination.currency)) ??
    (group && groupLayout(sheet, group, money.mark)) ??
    statementLayout(drafts);
  const seating =
    destination.household && seatPeople(layout.people, destination.household, choices.me);
  const { entries, settlements, skipped } = applyLayout(drafts, layout, seating?.seatOf);

  const aboveHeader = table.titles
    .filter(({ cells }) => looksLikeEntry(cells))
    .map(({ line }) => ({ line, reason: { code: 'aboveHeader' } as const }));
  const signsInDoubt = signs?.sure === false && choices.flipSigns === undefined;
  const questions: (Question | false | undefined)[] = [
    !choices.roles && columnsQuestion(written, guessed.sure || !!group || !!own),
    dates.question,
    ...money.questions,
    signsInDoubt && { code: flipSigns ? 'signsFlipped' : 'signsAsWritten' },
    seating?.sure === false && seating.me !== null && { code: 'whoAmI', name: seating.me },
    secondTableQuestion(table),
    cutTextQuestion(drafts),
    ...((seating && layout.checkTotals?.()) ?? []),
  ];

  return {
    entries,
    settlements,
    skipped: [...aboveHeader, ...written.skipped, ...skipped].sort((a, b) => a.line - b.line),
    questions: questions.filter((question) => !!question),
    roles: sheet.roles,
    flipSigns,
    dateOrder: dates.order,
    decimalMark: money.markMatters ? money.mark : null,
    people: seating?.people ?? [],
    me: seating?.me ?? null,
  };
}
