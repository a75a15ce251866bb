import { useTranslation } from 'react-i18next';
import { CONFINED_SCALE } from '@/src/constants/theme';
import { Text } from '../common';
import { ChoiceGrid } from '../plan/ChoiceGrid';

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

/** Picks a day of the month. */
export function DayGrid(props: { label: string; value: number; onChange(day: number): void }) {
  const { t } = useTranslation();
  return (
    <ChoiceGrid
      {...props}
      options={DAYS}
      nameOf={(count) => t('budgets.start.day', { count, ordinal: true })}
      draw={(day, chosen) => (
        <Text
          weight={chosen ? 'bold' : 'regular'}
          color={chosen ? 'accent' : 'text'}
          maxFontSizeMultiplier={CONFINED_SCALE}
        >
          {day}
        </Text>
      )}
    />
  );
}
