import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EMOJIS, type Reaction } from '@/domain/reactions/reaction';
import { toRefusal, type Refusal } from '@/domain/server/refusal';
import { RADIUS } from '@/src/constants/theme';
import { haptics } from '@/src/hooks/common/haptics';
import { themedStyles } from '@/src/hooks/common/useTheme';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useReact, useReactions } from '@/src/hooks/reactions/useReactions';
import { HStack, RefusalNotice, Text, Touchable } from '../common';
import { NoteField } from './NoteField';
import { ReactionPill } from './ReactionPill';

interface EntryReactionsProps {
  couple: Couple;
  entryId: string;
  onDraftChange(unsent: boolean): void;
}

export function EntryReactions({ couple, entryId, onDraftChange }: EntryReactionsProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reactions' });
  const styles = useStyles();
  const [{ mine, theirs }, react] = [useReactions(couple, entryId), useReact(couple, entryId)];
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const { emoji = null, note = '' } = mine ?? {};

  function change(changes: Partial<Pick<Reaction, 'emoji' | 'note'>>) {
    haptics.tick();
    void react({ emoji, note, ...changes })
      .then(() => null, toRefusal)
      .then(setRefusal);
  }

  return (
    <>
      {theirs && <ReactionPill couple={couple} reaction={theirs} full />}
      {mine && <ReactionPill couple={couple} reaction={mine} full />}
      {!couple.ledger.archived && (
        <>
          <HStack role="group" aria-label={t('yours')} gap={4}>
            {EMOJIS.map((each) => (
              <Touchable
                key={each}
                role="checkbox"
                aria-checked={each === emoji}
                aria-label={t(`emojis.${each}`)}
                onPress={() => change({ emoji: each === emoji ? null : each })}
                style={[styles.emoji, each === emoji && styles.chosen]}
              >
                <Text variant="title">{each}</Text>
              </Touchable>
            ))}
          </HStack>
          <NoteField
            sent={note}
            placeholder={t('notePlaceholder', { name: couple.partner.name })}
            onSend={(typed) => change({ note: typed })}
            onDraftChange={onDraftChange}
          />
          <RefusalNotice refusal={refusal} />
        </>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  emoji: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  chosen: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.tint },
}));
