import { useCallback } from 'react';
import { z } from 'zod';
import { PERSONAL_LEDGER_ID } from '@/domain/ledger/ledger';
import { ONLY } from '@/domain/records/envelope';
import { outlook } from '@/domain/widgets/outlook';
import { useBooks } from '../budgets/useBudgetStanding';
import { useFormat } from '../common/useFormat';
import { useTheme } from '../common/useTheme';
import { useToday } from '../common/useToday';
import { ledgerName, useOpenLedgers } from '../ledger/useLedgers';
import { useLocalValue } from '../records/useLocalValue';
import { useRecord } from '../records/useRecords';
import { useProfile } from '../session/useProfile';
import { useOwnSpace } from '../session/useSession';
import { buildSnapshot } from './buildSnapshot';

const ledgerIdSchema = z.string().catch(PERSONAL_LEDGER_ID);

/** Chosen for this device alone. Personal stands in if that ledger closes. */
export function useWidgetLedger() {
  const [chosenId, choose] = useLocalValue('widgetLedger', ledgerIdSchema);
  const [personal, ...others] = useOpenLedgers();
  if (!personal) throw new Error('The widgets were drawn before the account was ready');
  return { ledger: others.find(({ id }) => id === chosenId) ?? personal, choose };
}

/** Gives a function, so that a caller can put off the sums. It changes whenever its result would. */
export function useSnapshotMaker(plus: boolean) {
  const { ledger } = useWidgetLedger();
  const [books, today, format] = [useBooks(ledger), useToday(), useFormat()];
  const streak = useRecord(useOwnSpace(), 'streak', ONLY);
  const fill = useTheme().fills[ledger.kind];
  const masked = useProfile().maskWidget;
  return useCallback(
    () =>
      buildSnapshot(outlook(books, streak, today), {
        ledger,
        name: ledgerName(ledger),
        fill,
        format,
        masked,
        plus,
      }),
    [books, streak, today, ledger, fill, format, masked, plus],
  );
}
