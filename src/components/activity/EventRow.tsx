import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ActivityEvent } from '@/domain/activity/event';
import { dayAt } from '@/domain/values/day';
import { GUTTER, RADIUS } from '@/src/constants/theme';
import { useEventWords } from '@/src/hooks/activity/useEventWords';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { themedStyles } from '@/src/hooks/common/useTheme';
import { useToday } from '@/src/hooks/common/useToday';
import { personIn, type Couple } from '@/src/hooks/household/useCouple';
import { AdaptiveStack, HStack, Text, Touchable, VStack } from '../common';
import { ChangeLines } from './ChangeLines';
import { EventMark } from './EventMark';

interface EventRowProps {
  couple: Couple;
  event: ActivityEvent;
  unread: boolean;
  /** For a list that is not grouped by day. */
  dated?: boolean;
  onOpen?(event: ActivityEvent): void;
}

export const EventRow = memo(function EventRow(props: EventRowProps) {
  const { couple, event, unread, dated, onOpen } = props;
  const { t } = useTranslation();
  const [styles, format, dayName, today] = [useStyles(), useFormat(), useDayName(), useToday()];
  const { title, detail, changes = [] } = useEventWords(couple, event);
  const day = dayAt(event.createdAt);

  const row = (
    <HStack testID="event" gap={12} align="flex-start" style={styles.row}>
      <EventMark actor={personIn(couple, event.actor)} what={event.what} />
      <VStack gap={2} justify="center" grow style={styles.words}>
        <AdaptiveStack align="flex-start">
          <Text variant="secondary" weight={unread ? 'bold' : 'medium'} grow>
            {title}
          </Text>
          <Text variant="caption" color="quiet" style={styles.when}>
            {dated && day !== today ? dayName(day) : format.time(event.createdAt)}
          </Text>
        </AdaptiveStack>
        <ChangeLines changes={changes} />
        {!!detail && (
          <Text variant="caption" color="quiet">
            {detail}
          </Text>
        )}
      </VStack>
      {unread && (
        <View accessible role="img" aria-label={t('activity.unread')} style={styles.dot} />
      )}
    </HStack>
  );
  return onOpen ? <Touchable onPress={() => onOpen(event)}>{row}</Touchable> : row;
});

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  words: { minHeight: 40 },
  when: { paddingTop: 2 },
  dot: {
    position: 'absolute',
    left: 4,
    top: 28,
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
