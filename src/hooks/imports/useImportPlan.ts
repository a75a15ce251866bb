import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo } from 'react';
import { v4 as uuid } from 'uuid';
import { newSettlements } from '@/domain/csv/duplicates';
import { interpret } from '@/domain/csv/interpret';
import type { Preview } from '@/domain/csv/preview';
import type { Table } from '@/domain/csv/table';
import { planImport } from '@/domain/imports/plan';
import type { Ledger } from '@/domain/ledger/ledger';
import { monthOf } from '@/domain/values/day';
import { useAllCategories, useMerchantRules } from '../capture/useMerchantRules';
import { useCaller } from '../common/useCaller';
import { useFormat } from '../common/useFormat';
import { loadConverter } from '../fx/rateCache';
import { useCouple } from '../household/useCouple';
import { useMonthlyRecords, useRecords } from '../records/useRecords';
import { useOffline } from '../records/useSyncStatus';
import { useSync } from '../session/useSession';
import { useHasHistory } from './useHasHistory';
import { useImports } from './useImports';
import { destinationOf, type ImportSettings } from './useImportSettings';

/** Undefined until the rates of the file's foreign rows have been asked for. */
function useConverter({ entries, settlements }: Preview, { currency }: Ledger) {
  const [sync, call, offline] = [useSync(), useCaller(), useOffline()];
  const days = useMemo(() => {
    const foreign = [...entries, ...settlements].filter((row) => row.currency !== currency);
    return [...new Set(foreign.map(({ date }) => date))];
  }, [entries, settlements, currency]);
  return useQuery({
    queryKey: ['importRates', days, offline && days.length > 0],
    queryFn: () => loadConverter(sync, call, days),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

/** What the ledger already holds of the file's months, or null until that is certain. */
function useHeld(preview: Preview, ledger: Ledger) {
  const { id, space } = ledger;
  const months = useMemo(
    () => [...new Set(preview.entries.map(({ date }) => monthOf(date)))],
    [preview],
  );
  const { records, loading } = useMonthlyRecords(space, 'entries', months);
  const [settled, imports] = [useRecords(space, 'settlements'), useImports()];
  const certain = useHasHistory(ledger) && !loading;

  return useMemo(() => {
    if (!certain) return null;
    const onTheirWay = imports.flatMap(({ ledgerId, status, payments }) =>
      ledgerId === id && status === 'open' ? newSettlements(payments, settled) : [],
    );
    return {
      entries: records.filter(({ ledgerId }) => ledgerId === id),
      settlements: [...settled, ...onTheirWay],
    };
  }, [certain, records, settled, imports, id]);
}

/** How a table reads under the person's settings. `plan` is null while it cannot be trusted. */
export function useImportPlan(table: Table, settings: ImportSettings) {
  const { ledger, paidBy } = settings;
  const { id: ledgerId, currency } = ledger;
  const [{ locale }, couple] = [useFormat(), useCouple(ledgerId)];
  // A long file takes a moment to read again, and the control that was tapped answers first.
  const choices = useDeferredValue(settings.choices);
  const preview = useMemo(
    () => interpret(table, destinationOf({ currency }, couple, locale), choices),
    [table, currency, couple, locale, choices],
  );

  const [held, convert] = [useHeld(preview, ledger), useConverter(preview, ledger)];
  const [categories, { rules, arrived }] = [useAllCategories(), useMerchantRules()];
  const plan = useMemo(() => {
    if (!held || !convert || !arrived) return null;
    const sharing = couple
      ? { paidBy: paidBy ?? couple.me.seat, split: couple.defaultSplit }
      : undefined;
    const filing = { ledgerId, categories, rules, newId: () => uuid() };
    return planImport(preview, { ...held, ...filing, currency, convert, sharing });
  }, [preview, held, convert, arrived, couple, paidBy, ledgerId, currency, categories, rules]);

  return { couple, preview, plan, outdated: choices !== settings.choices };
}
