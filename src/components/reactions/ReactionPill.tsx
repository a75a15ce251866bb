import { useTranslation } from 'react-i18next';
import type { Reaction } from '@/domain/reactions/reaction';
import { RADIUS } from '@/src/constants/theme';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { nameIn, personIn, type Couple } from '@/src/hooks/household/useCouple';
import { Avatar, HStack, Text } from '../common';

interface ReactionPillProps {
  couple: Couple;
  reaction: Reaction;
  /** Larger, with the whole note. */
  full?: boolean;
}

export function ReactionPill({ couple, reaction: { seat, emoji, note }, full }: ReactionPillProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'reactions' });
  const styles = useStyles();
  const words = [emoji && t(`emojis.${emoji}`), note].filter(Boolean).join(', ');
  return (
    <HStack
      testID="reaction"
      accessible
      role="group"
      aria-label={t('said', { who: nameIn(couple, seat), words })}
      gap={full ? 8 : 4}
      style={[styles.pill, full && styles.full]}
    >
      <Avatar {...personIn(couple, seat)} size={full ? 28 : 20} />
      {emoji && (
        <Text variant={full ? 'section' : 'secondary'} style={styles.emoji}>
          {emoji}
        </Text>
      )}
      {!!note && (
        <Text
          variant={full ? 'secondary' : 'caption'}
          weight="medium"
          numberOfLines={full ? undefined : 1}
        >
          {note}
        </Text>
      )}
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    padding: 2,
    paddingRight: 10,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.inset,
  },
  full: { padding: 6, paddingRight: 14 },
  emoji: { flexShrink: 0 },
}));
