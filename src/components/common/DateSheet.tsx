import { useTranslation } from 'react-i18next';
import { addDays, type Day } from '@/domain/values/day';
import { useDayName } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { Button } from './Button';
import { Calendar, type CalendarProps } from './Calendar';
import { Chip } from './Chip';
import { Sheet } from './Sheet';
import { HStack } from './Stack';

interface DateSheetProps extends CalendarProps {
  title: string;
  /** Offered for a date that is optional. */
  onClear?(): void;
  onClose(): void;
}

export function DateSheet({ title, value, earliest, onChange, onClear, onClose }: DateSheetProps) {
  const { t } = useTranslation();
  const [today, dayName] = [useToday(), useDayName()];
  const choose = (day: Day) => {
    onClose();
    onChange(day);
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <HStack>
        {[today, addDays(today, -1)]
          .filter((day) => !earliest || day >= earliest)
          .map((day) => (
            <Chip
              key={day}
              label={dayName(day)}
              selected={day === value}
              onPress={() => choose(day)}
            />
          ))}
      </HStack>
      <Calendar value={value} earliest={earliest} onChange={choose} />
      {onClear && (
        <Button
          label={t('common.noDate')}
          variant="neutral"
          onPress={() => {
            onClose();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}
