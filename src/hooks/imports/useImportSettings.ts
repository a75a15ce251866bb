import { useState } from 'react';
import { interpret } from '@/domain/csv/interpret';
import type { Choices, Destination } from '@/domain/csv/preview';
import type { Question } from '@/domain/csv/problems';
import type { Table } from '@/domain/csv/table';
import type { Payer } from '@/domain/household/split';
import { PERSONAL_LEDGER_ID, type Ledger } from '@/domain/ledger/ledger';
import { useFormat } from '../common/useFormat';
import { personIn, useCurrentCouple, type Couple } from '../household/useCouple';
import { useCurrentLedger } from '../ledger/useLedgers';

const ROWS_TO_FIND_PEOPLE = 200;

export const namesOf = (couple: Couple) => ({
  a: personIn(couple, 'a').name,
  b: personIn(couple, 'b').name,
});

export const destinationOf = (
  { currency }: Pick<Ledger, 'currency'>,
  couple: Couple | null,
  locale: string,
): Destination => ({
  locale,
  currency,
  household: couple ? { mySeat: couple.me.seat, names: namesOf(couple) } : undefined,
});

/** Only a file that says who paid starts in the household, so that none is shared by oversight. */
function useTargetLedger(table: Table) {
  const [{ ledger: current, ledgers }, couple] = [useCurrentLedger(), useCurrentCouple()];
  const { locale } = useFormat();
  const [ledgerId, setLedgerId] = useState(() => {
    const top = { ...table, rows: table.rows.slice(0, ROWS_TO_FIND_PEOPLE) };
    if (couple && interpret(top, destinationOf(couple.ledger, couple, locale)).people.length > 0)
      return couple.ledger.id;
    return current.kind === 'household' ? PERSONAL_LEDGER_ID : current.id;
  });
  const ledger = ledgers.find(({ id }) => id === ledgerId) ?? ledgers[0] ?? current;
  return { ledger, setLedgerId };
}

/** Everything that the person has decided about one file. */
export function useImportSettings(table: Table) {
  const [choices, setChoices] = useState<Choices>({});
  const [paidBy, setPaidBy] = useState<Payer>();
  const [accepted, setAccepted] = useState<string[]>([]);

  return {
    ...useTargetLedger(table),
    choices,
    choose: (changes: Choices) => setChoices((earlier) => ({ ...earlier, ...changes })),
    paidBy,
    setPaidBy,
    // By its whole content, so that a question is asked again when its facts change.
    accept: (question: Question) => setAccepted([...accepted, JSON.stringify(question)]),
    isOpen: (question: Question) => !accepted.includes(JSON.stringify(question)),
  };
}
export type ImportSettings = ReturnType<typeof useImportSettings>;
