import { privateLedger, type Ledger, type LedgerSetup } from '@/domain/ledger/ledger';
import { starterCategories } from '@/domain/ledger/starterCategories';
import { userSpace } from '@/domain/records/space';
import { records, type Authorship, type Writes } from '../platform/records';

export function createStarterCategories(
  writes: Writes,
  ledger: Ledger,
  { categoryNames }: LedgerSetup,
  by: Authorship,
) {
  for (const { id, ...fields } of starterCategories(ledger.kind, ledger.id, categoryNames)) {
    records(ledger.space, 'categories').create(writes, id, fields, by);
  }
}

interface NewLedger extends LedgerSetup {
  id: string;
  kind: 'personal' | 'sub';
  name: string;
}

export function createPrivateLedger(writes: Writes, setup: NewLedger, by: Authorship) {
  const { id, kind, name, currency, timeZone } = setup;
  const fields = { kind, name, currency, timeZone, monthStartDay: 1, archived: false };
  const record = records(userSpace(by.ownerId), 'ledgers').create(writes, id, fields, by);
  createStarterCategories(writes, privateLedger(record), setup, by);
}
