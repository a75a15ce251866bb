import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GiftNote } from '@/domain/vault/giftNote';
import { GUTTER } from '@/src/constants/theme';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useGiftActions } from '@/src/hooks/vault/useGifts';
import { HStack, Icon, Text, Touchable } from '../common';

export const GIFT_INSET = 56;

export function GiftRow({ note }: { note: GiftNote }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'vault' });
  const [router, format, dayName, actions] = [
    useRouter(),
    useFormat(),
    useDayName(),
    useGiftActions(),
  ];
  const { id, bought, price, currency, date, details } = note;
  const idea = note.idea || t('erasedIdea');
  const aside = [date && dayName(date), details].filter(Boolean).join(' · ');

  return (
    <HStack testID="gift" gap={0} align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={bought}
        aria-label={t('bought', { idea })}
        onPress={() => actions.toggleBought(note)}
        style={styles.tick}
      >
        <Icon
          name={bought ? 'checkmark-circle' : 'ellipse-outline'}
          color={bought ? 'accent' : 'outline'}
          size={28}
        />
      </Touchable>
      <Touchable
        onPress={() => router.push({ pathname: '/vault/gift', params: { id } })}
        style={styles.words}
      >
        <HStack justify="space-between" wrap>
          <Text weight="medium">{idea}</Text>
          {price !== null && (
            <Text
              weight={bought ? 'semibold' : 'regular'}
              color={bought ? 'text' : 'quiet'}
              figures
            >
              {format.money(price, currency)}
            </Text>
          )}
        </HStack>
        {!!aside && (
          <Text variant="caption" color="quiet" numberOfLines={1}>
            {aside}
          </Text>
        )}
      </Touchable>
    </HStack>
  );
}

const styles = StyleSheet.create({
  tick: { width: GIFT_INSET, alignItems: 'center' },
  words: { flex: 1, minHeight: 56, paddingVertical: 8, paddingRight: GUTTER },
});
