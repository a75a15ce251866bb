import { seatRecordId } from '@/domain/household/household';
import type { Reaction } from '@/domain/reactions/reaction';
import { deleting, saving } from '@/src/sync/changes';
import type { Couple } from '../household/useCouple';
import { useSync } from '../session/useSession';
import { useSaidAbout } from './useSaidAbout';

export function useReactions({ ledger, me, partner }: Couple, entryId: string) {
  const reactions = useSaidAbout(ledger.space, 'reactions', entryId);
  const [mine, theirs] = [me, partner].map((person) =>
    reactions.find(({ seat }) => seat === person.seat),
  );
  return { mine, theirs };
}

/** A second reaction replaces the first, and an empty one takes it away. */
export function useReact({ ledger: { space }, me: { seat } }: Couple, entryId: string) {
  const sync = useSync();
  const id = seatRecordId(entryId, seat);
  return ({ emoji, note }: Pick<Reaction, 'emoji' | 'note'>) =>
    sync.commit(
      emoji || note
        ? saving(space, 'reactions', id, { entryId, seat, emoji, note })
        : deleting(space, 'reactions', id),
    );
}
