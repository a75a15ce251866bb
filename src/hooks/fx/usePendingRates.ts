import type { Ledger } from '@/domain/ledger/ledger';
import { ROOT } from '@/domain/records/space';
import { useToday } from '../common/useToday';
import { useOpenLedgers } from '../ledger/useLedgers';
import { useMonthlyRecords, useSummaries } from '../records/useRecords';
import { useRates } from './useRates';
import { useRecomputedRates, type ConvertedRecord } from './useRecomputedRates';

/** The ledgers share a space. Only the months that hold a pending entry are read. */
function usePendingEntries(ledgers: Ledger[]): ConvertedRecord[] {
  const space = ledgers[0]?.space ?? ROOT;
  const months = Object.entries(useSummaries(space)).flatMap(([month, { pendingRates }]) =>
    pendingRates > 0 ? month : [],
  );
  return useMonthlyRecords(space, 'entries', months).records.flatMap((record) => {
    const ledger = ledgers.find(({ id }) => id === record.ledgerId);
    return ledger ? { space, collection: 'entries', record, homeCurrency: ledger.currency } : [];
  });
}

/** Keeps today's rates on the device for when it is offline, and settles "rate pending" entries. */
export function usePendingRates() {
  useRates([useToday()]);
  const ledgers = useOpenLedgers();
  useRecomputedRates([
    ...usePendingEntries(ledgers.filter(({ kind }) => kind !== 'household')),
    ...usePendingEntries(ledgers.filter(({ kind }) => kind === 'household')),
  ]);
}
