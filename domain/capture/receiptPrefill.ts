import { MAX_PAYEE_LENGTH } from '../ledger/entry';
import type { Prefill } from '../ledger/entryDraft';
import type { ParsedReceipt } from '../receipts/parseReceipt';
import { cutTo } from './entryLink';

/** The fields that were read. Without a total it was no receipt, and its "merchant" is noise. */
export function prefillOfReceipt({
  total,
  currency,
  merchant,
  date,
}: ParsedReceipt): Prefill | null {
  if (!total) return null;
  return {
    amount: total,
    ...(!!currency && { currency }),
    ...(!!merchant && { payee: cutTo(MAX_PAYEE_LENGTH, merchant) }),
    ...(!!date && { date }),
  };
}
