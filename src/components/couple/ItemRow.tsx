import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ListLine } from '@/domain/couple/lists';
import { versionOf } from '@/domain/records/envelope';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useJustChanged } from '@/src/hooks/couple/useJustChanged';
import { personIn, type Couple } from '@/src/hooks/household/useCouple';
import { Avatar, HStack, Icon, Text, Touchable } from '../common';

export const TICK_SIZE = 24;
export const ITEM_INSET = GUTTER + TICK_SIZE + 12;

interface ItemRowProps {
  couple: Couple;
  line: ListLine;
  onToggle(): void;
  onOpen(): void;
}

export function ItemRow({ couple, line, onToggle, onOpen }: ItemRowProps) {
  const { t } = useTranslation();
  const [styles, format] = [useStyles(), useFormat()];
  const [{ item, ticks, latest, done }, { partner, ledger }] = [line, couple];
  const theirs = ticks.find(({ seat }) => seat === partner.seat);
  const fresh = useJustChanged(versionOf(theirs)) && latest === theirs;
  // A disabled Touchable is dimmed, and a past household's list is there to be read.
  const Checkbox = ledger.archived ? View : Touchable;

  return (
    <HStack testID="list-item" gap={0} align="stretch" style={fresh && styles.fresh}>
      <Checkbox
        accessible
        role="checkbox"
        aria-checked={done}
        aria-disabled={ledger.archived}
        onPress={onToggle}
        style={styles.main}
      >
        <View style={[styles.tick, done && styles.ticked]}>
          {done && <Icon name="checkmark" size={16} color="onAccent" />}
        </View>
        <HStack justify="space-between" wrap grow>
          <Text color={done ? 'quiet' : 'text'} style={done && styles.struck}>
            {item.text}
          </Text>
          {item.price !== null && (
            <Text variant="secondary" weight="semibold" color={done ? 'quiet' : 'text'} figures>
              {format.money(item.price, ledger.currency)}
            </Text>
          )}
        </HStack>
        {fresh && (
          <Text aria-hidden variant="caption" weight="medium" color="accent">
            {t('couple.justNow')}
          </Text>
        )}
      </Checkbox>
      <View style={styles.author}>
        <Avatar {...personIn(couple, item.seat)} size={24} />
      </View>
      <Touchable
        aria-label={t('couple.more', { text: item.text })}
        onPress={onOpen}
        style={styles.more}
      >
        <Icon name="ellipsis-vertical" size={14} color="quiet" />
      </Touchable>
    </HStack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fresh: { backgroundColor: colors.tint },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: GUTTER,
    paddingVertical: 12,
  },
  tick: {
    width: TICK_SIZE,
    height: TICK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: RADIUS.round,
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  struck: { textDecorationLine: 'line-through' },
  author: { justifyContent: 'center', paddingLeft: 12, marginRight: -8 },
  more: { alignItems: 'center' },
}));
