import { t } from 'i18next';
import { useMemo } from 'react';
import { z } from 'zod';
import {
  householdLedger,
  PERSONAL_LEDGER_ID,
  privateLedger,
  type Ledger,
} from '@/domain/ledger/ledger';
import { ROOT } from '@/domain/records/space';
import { useLocalValue } from '../records/useLocalValue';
import { useRecords } from '../records/useRecords';
import { useOwnSpace } from '../session/useSession';

const KIND_ORDER: Ledger['kind'][] = ['personal', 'household', 'sub'];
const chosenIdSchema = z.string().catch(PERSONAL_LEDGER_ID);

export const ledgerName = ({ kind, name }: Ledger): string =>
  kind === 'sub' ? name : t(`ledger.names.${kind}`);

/** Every ledger that the account can read, archived ones and past households included. */
export function useAllLedgers(): Ledger[] {
  const own = useRecords(useOwnSpace(), 'ledgers');
  const households = useRecords(ROOT, 'households');
  return useMemo(
    () =>
      [
        ...[...own].sort((a, b) => a.createdAt - b.createdAt).map(privateLedger),
        ...households.map(householdLedger),
      ].sort((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind)),
    [own, households],
  );
}

/** The ledgers that take entries. */
export function useOpenLedgers(): Ledger[] {
  const ledgers = useAllLedgers();
  return useMemo(() => ledgers.filter(({ archived }) => !archived), [ledgers]);
}

export const useLedger = (id: string | undefined): Ledger | undefined =>
  useAllLedgers().find((ledger) => ledger.id === id);

/** The ledger that the tabs show. It falls back to Personal if the chosen one closes. */
export function useCurrentLedger() {
  const ledgers = useOpenLedgers();
  const [chosenId, choose] = useLocalValue('ledger', chosenIdSchema);
  const ledger = ledgers.find(({ id }) => id === chosenId) ?? ledgers[0];
  if (!ledger) throw new Error('A ledger was read before the account was ready');
  return { ledger, ledgers, choose };
}
