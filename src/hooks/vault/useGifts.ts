import { useTranslation } from 'react-i18next';
import type { ListItem } from '@/domain/couple/lists';
import { seatOf, type Household } from '@/domain/household/household';
import { otherSeat } from '@/domain/household/split';
import { isLive } from '@/domain/records/envelope';
import { ROOT } from '@/domain/records/space';
import {
  noteForWish,
  wishNoteId,
  type GiftNote,
  type GiftNoteFields,
} from '@/domain/vault/giftNote';
import { byRecipient } from '@/domain/vault/recipients';
import { deleting, saving } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { haptics } from '../common/haptics';
import { useCoverage, useRecords } from '../records/useRecords';
import { useOwnSpace, useSync, useUserId } from '../session/useSession';

export function useGifts() {
  const { t } = useTranslation();
  const [space, userId, households] = [useOwnSpace(), useUserId(), useRecords(ROOT, 'households')];
  const notes = useRecords(space, 'giftNotes');

  function nameOf({ recipient, partnerIn }: GiftNote): string {
    const household = households.find(({ id }) => id === partnerIn);
    const partner = household?.seats[otherSeat(seatOf(household, userId))];
    return recipient || partner?.name || t('household.formerPartner');
  }

  return {
    notes,
    nameOf,
    recipients: byRecipient(notes, nameOf),
    loading: useCoverage(space, 'giftNotes') !== 'all',
  };
}

export function useGiftActions() {
  const { t } = useTranslation();
  const [sync, space] = [useSync(), useOwnSpace()];
  const save = (id: string, fields: GiftNoteFields) =>
    sync.commit(saving(space, 'giftNotes', id, fields));

  return {
    save,
    toggleBought(note: GiftNote) {
      haptics.tick();
      save(note.id, { ...note, bought: !note.bought }).catch(feedback.failed);
    },
    async remove(note: GiftNote) {
      await sync.commit(deleting(space, 'giftNotes', note.id));
      feedback.undoable(t('vault.deleted'), () => save(note.id, note));
    },
    /** Writes nothing to the household, and leaves an earlier note of the wish as it is. */
    async takeOn(wish: ListItem, household: Household) {
      const noted = sync.find(space, 'giftNotes', wishNoteId(wish));
      if (!noted || !isLive(noted)) await save(wishNoteId(wish), noteForWish(wish, household));
      feedback.done(t('vault.takenOn'));
    },
  };
}
