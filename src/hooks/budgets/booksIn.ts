import type { Books } from '@/domain/budgets/standing';
import { indexCategories } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import type { CollectionName, RecordOf } from '@/domain/records/collections';
import { shardKey, type RecordState } from '@/src/store/recordStore';

export type BookedLedger = Pick<Ledger, 'id' | 'space' | 'monthStartDay'>;

/** A ledger's books at one moment, for work that happens outside a render. */
export function booksIn({ shards, summaries }: RecordState, ledger: BookedLedger): Books {
  const { space } = ledger;
  const held = <Name extends CollectionName>(collection: Name) =>
    (shards[shardKey({ space, collection })] ?? []) as RecordOf<Name>[];
  return {
    ledger,
    budgets: held('budgets'),
    categories: indexCategories(held('categories'), ledger.id),
    summaries: summaries[space] ?? {},
  };
}
