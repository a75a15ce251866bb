import type { Ledger } from '@/domain/ledger/ledger';
import { explain } from '@/src/hooks/common/feedback';
import { useHasHistory } from '@/src/hooks/imports/useHasHistory';
import { Notice } from '../common';

/** Says why a file has to wait, for as long as it does. */
export const HistoryNotice = ({ ledger }: { ledger: Ledger }) =>
  useHasHistory(ledger) ? null : (
    <Notice icon="cloud-download" message={explain({ reason: 'historyArriving' })} />
  );
