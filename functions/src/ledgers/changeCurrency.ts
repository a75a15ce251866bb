import { userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { readProfile } from '../account/standing';
import { records, transact, type Authorship } from '../platform/records';
import { inLedger, ledgerContents } from './contents';
import { ledgersOf, readLedger } from './subLedgers';

/** Only for a ledger with nothing in it. Its budgets, being sums of the old currency, are lifted. */
export const changeCurrency = (ledgerId: string, currency: string, by: Authorship) =>
  transact(async (transaction) => {
    const ledger = await readLedger(by.ownerId, ledgerId, transaction);
    if (ledger.currency === currency) return;

    const space = userSpace(by.ownerId);
    for (const collection of ledgerContents('amount')) {
      const any = inLedger(ledgerId)(records(space, collection).ref).limit(1);
      if (!(await transaction.get(any)).empty) throw new Refusal('ledgerInUse');
    }
    const profile = await readProfile(by.ownerId, transaction);
    const budgets = records(space, 'budgets');

    for (const budget of await budgets.list(inLedger(ledgerId), transaction)) {
      budgets.remove(transaction, budget, by.now);
    }
    ledgersOf(by.ownerId).update(transaction, ledger, { currency }, by.now);
    if (ledger.kind === 'personal') {
      records(space, 'profile').update(transaction, profile, { homeCurrency: currency }, by.now);
    }
  });
