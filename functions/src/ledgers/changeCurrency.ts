import { userSpace } from '@/domain/records/space';
import { Refusal } from '@/domain/server/refusal';
import { readProfile } from '../account/standing';
import { records, transact, type Authorship } from '../platform/records';
import { ledgerContents, readContents } from './contents';
import { ledgersOf, readLedger } from './subLedgers';

const MOST_BUDGETS = 10_000;

/** Only for a ledger with nothing in it. Its budgets, being sums of the old currency, are lifted. */
export const changeCurrency = (ledgerId: string, currency: string, by: Authorship) =>
  transact(async (transaction) => {
    const ledger = await readLedger(by.ownerId, ledgerId, transaction);
    if (ledger.currency === currency) return;

    for (const collection of ledgerContents('amount')) {
      const { count } = await readContents(transaction, { collection, ledgerId, most: 1 }, by);
      if (count > 0) throw new Refusal('ledgerInUse');
    }
    const profile = await readProfile(by.ownerId, transaction);
    const budgets = await readContents(
      transaction,
      { collection: 'budgets', ledgerId, most: MOST_BUDGETS },
      by,
    );

    budgets.remove();
    ledgersOf(by.ownerId).update(transaction, ledger, { currency }, by.now);
    if (ledger.kind === 'personal') {
      const profiles = records(userSpace(by.ownerId), 'profile');
      profiles.update(transaction, profile, { homeCurrency: currency }, by.now);
    }
  });
