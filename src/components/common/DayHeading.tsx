import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { Day } from '@/domain/values/day';
import { useDayName } from '@/src/hooks/common/useFormat';
import { HStack } from './Stack';
import { Text } from './Text';

/** Heads one day's rows in a list. */
export const DayHeading = memo(function DayHeading({ day, total }: { day: Day; total?: string }) {
  const dayName = useDayName();
  return (
    <HStack testID="day-heading" wrap justify="space-between" style={styles.heading}>
      <Text role="heading" aria-level={2} variant="secondary" weight="semibold">
        {dayName(day, 'weekday')}
      </Text>
      {!!total && (
        <Text variant="secondary" color="quiet" figures>
          {total}
        </Text>
      )}
    </HStack>
  );
});

const styles = StyleSheet.create({ heading: { paddingTop: 12, paddingBottom: 6 } });
