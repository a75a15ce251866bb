import { StyleSheet } from 'react-native';
import { GUTTER } from '@/src/constants/theme';
import type { Couple } from '@/src/hooks/household/useCouple';
import { fixHeadline, useFix } from '@/src/hooks/reactions/useFixes';
import { useReactions } from '@/src/hooks/reactions/useReactions';
import { Badge, HStack, TILE_INSET } from '../common';
import { ReactionPill } from './ReactionPill';

/** What the two have said about an entry, under its row. */
export function EntryPills({ couple, entryId }: { couple: Couple; entryId: string }) {
  const [{ mine, theirs }, fix] = [useReactions(couple, entryId), useFix(couple, entryId)];
  const waiting = fix?.status === 'open' && !couple.ledger.archived;
  if (!mine && !theirs && !waiting) return null;
  return (
    <HStack gap={4} wrap style={styles.pills}>
      {theirs && <ReactionPill couple={couple} reaction={theirs} />}
      {mine && <ReactionPill couple={couple} reaction={mine} />}
      {waiting && <Badge icon="construct" tone="warning" label={fixHeadline(couple, fix)} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  pills: {
    rowGap: 4,
    marginTop: -2,
    paddingBottom: 10,
    paddingLeft: TILE_INSET,
    paddingRight: GUTTER,
  },
});
