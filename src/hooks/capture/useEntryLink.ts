import { useRoute } from '@react-navigation/native';
import { readEntryLink, toEntryLink, type EntryLink } from '@/domain/capture/entryLink';
import { useFormat } from '../common/useFormat';
import { useCurrentLedger } from '../ledger/useLedgers';

/** What this screen's link asks to have entered. */
export function useEntryLink(defaultLedger?: string) {
  const { ledger, ledgers } = useCurrentLedger();
  // Expo Router's own hooks decode a second time, which would turn "50%25 off" into "50% off".
  const given = toEntryLink({ ...useRoute().params });
  const link: EntryLink = { ...given, ledger: given.ledger || defaultLedger };
  return { link, ...readEntryLink(link, ledgers, ledger, useFormat().decimalMark) };
}
