import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { datesThrough, INTERVALS, onDayOfMonth, type Interval } from '@/domain/recurring/schedule';
import { addDays, dayOfMonth } from '@/domain/values/day';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { problemText } from '@/src/hooks/common/useSchemaForm';
import { useToday } from '@/src/hooks/common/useToday';
import type { RuleForm } from '@/src/hooks/recurring/useRuleForm';
import { DateSheet, Labelled, Notice, PickerField, Segmented, Sheet, Text } from '../common';
import { DayGrid } from './DayGrid';
import { FieldPair } from './FieldPair';

const MOST_DAYS_BACK = 366;

interface ScheduleFieldsProps {
  form: RuleForm;
  isNew: boolean;
}

export function ScheduleFields({ form: { draft, errors, change }, isNew }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const [today, dayName] = [useToday(), useDayName()];
  const [picking, pick] = useState<'nextDate' | 'anchorDay' | 'endDate' | null>(null);
  const { interval, anchorDay, nextDate, endDate } = draft;
  const dateLabel = t(isNew ? 'recurring.fields.firstDate' : 'recurring.fields.nextDate');
  const close = () => pick(null);

  function chooseDay(day: number) {
    close();
    change({ anchorDay: day, nextDate: onDayOfMonth(nextDate, day, today) });
  }

  function chooseInterval(next: Interval) {
    if (next !== interval) change({ interval: next, anchorDay: dayOfMonth(nextDate) });
  }

  return (
    <>
      <Labelled label={t('recurring.fields.interval')}>
        <Segmented
          label={t('recurring.fields.interval')}
          options={INTERVALS.map((value) => ({ value, label: t(`recurring.intervals.${value}`) }))}
          value={interval}
          onChange={chooseInterval}
        />
      </Labelled>
      <FieldPair>
        {interval === 'monthly' && (
          <PickerField
            label={t('recurring.fields.anchorDay')}
            value={t('budgets.start.day', { count: anchorDay, ordinal: true })}
            onPress={() => pick('anchorDay')}
          />
        )}
        <PickerField label={dateLabel} value={dayName(nextDate)} onPress={() => pick('nextDate')} />
      </FieldPair>
      <PickerField
        label={t('recurring.fields.endDate')}
        value={endDate ? dayName(endDate) : t('recurring.never')}
        error={problemText(errors.endDate)}
        onPress={() => pick('endDate')}
      />
      {picking === 'anchorDay' && (
        <Sheet title={t('recurring.fields.anchorDay')} onClose={close}>
          <DayGrid label={t('recurring.fields.anchorDay')} value={anchorDay} onChange={chooseDay} />
          <Notice icon="calendar" message={t('recurring.shortMonths')} />
        </Sheet>
      )}
      {picking === 'nextDate' && (
        <DateSheet
          title={dateLabel}
          value={nextDate}
          earliest={isNew ? addDays(today, -MOST_DAYS_BACK) : today}
          onChange={(day) =>
            change({ nextDate: day, anchorDay: day === nextDate ? anchorDay : dayOfMonth(day) })
          }
          onClose={close}
        />
      )}
      {picking === 'endDate' && (
        <DateSheet
          title={t('recurring.fields.endDate')}
          value={endDate}
          earliest={nextDate}
          onChange={(day) => change({ endDate: day })}
          onClear={() => change({ endDate: null })}
          onClose={close}
        />
      )}
    </>
  );
}

/** What saving will do to the ledger. */
export function SavingNote({ form: { draft, active }, isNew }: ScheduleFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const date = useFormat().date(draft.nextDate, today, 'long');
  const count = datesThrough({ ...draft, active }, today).length;
  if (isNew && count === 0) return null;
  return (
    <Text variant="caption" color="quiet" align="center">
      {count > 0 ? t('recurring.postsNow', { count, date }) : t('recurring.laterOnly')}
    </Text>
  );
}
