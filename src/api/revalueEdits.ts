import { DAYS_A_CALL, fxRatesCall } from '@/domain/fx/calls';
import { converterOver } from '@/domain/fx/rates';
import { ledgerValuing, rateDayOf, revalued } from '@/domain/ledger/revalue';
import type { RecordOf } from '@/domain/records/collections';
import type { Edit } from '@/domain/records/edit';
import type { Envelope } from '@/domain/records/envelope';
import { chunk, groupBy } from '@/domain/values/lists';
import type { Caller } from './calls';

export type Address = Pick<Edit, 'space' | 'collection' | 'recordId'>;
export type Reader = (address: Address) => Promise<Envelope | undefined>;

/** The edits whose ledger has changed its currency since they were made, each with the new one. */
async function outdatedAmong(edits: Edit[], read: Reader) {
  const outdated = new Map<Edit, string>();
  for (const [recordId, inLedger] of groupBy(edits, ledgerValuing)) {
    const valued = inLedger.filter(({ ledgerCurrency }) => ledgerCurrency);
    if (!recordId || !valued[0]) continue;
    const ledger = await read({ space: valued[0].space, collection: 'ledgers', recordId });
    const currency = (ledger as RecordOf<'ledgers'> | undefined)?.currency;
    for (const edit of valued) {
      if (currency && currency !== edit.ledgerCurrency) outdated.set(edit, currency);
    }
  }
  return outdated;
}

export async function revalueEdits(edits: Edit[], read: Reader, call: Caller): Promise<Edit[]> {
  const outdated = await outdatedAmong(edits, read);
  const wanted = chunk([...new Set([...outdated.keys()].map(rateDayOf))], DAYS_A_CALL);
  const tables = await Promise.all(wanted.map((days) => call(fxRatesCall, { days })));
  const convert = converterOver(tables.flat());
  return edits.flatMap((edit) => {
    const currency = outdated.get(edit);
    return currency ? (revalued(edit, currency, convert) ?? []) : edit;
  });
}
