import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addMonths, type Month } from '@/domain/values/day';
import { chunk } from '@/domain/values/lists';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { Button, HStack, Sheet, Stepper } from '../common';

interface MonthSheetProps {
  value: Month;
  onChange(month: Month): void;
  onClose(): void;
}

export function MonthSheet({ value, onChange, onClose }: MonthSheetProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const [year, setYear] = useState(Number(value.slice(0, 4)));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));

  return (
    <Sheet title={t('ledger.month')} onClose={onClose}>
      <Stepper label={String(year)} unit="year" onStep={(step) => setYear(year + step)} />
      {chunk(months, useLargeText() ? 1 : 3).map((row) => (
        <HStack key={row[0]}>
          {row.map((month) => (
            <Button
              key={month}
              label={format.day(`${month}-01`, 'month')}
              aria-label={format.day(`${month}-01`, 'monthAndYear')}
              variant={month === value ? 'primary' : 'neutral'}
              small
              grow
              style={styles.month}
              onPress={() => onChange(month)}
            />
          ))}
        </HStack>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ month: { paddingHorizontal: 4 } });
