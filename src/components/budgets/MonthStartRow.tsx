import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { useAction } from '@/src/hooks/common/useAction';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import { useEditLedger } from '@/src/hooks/subLedgers/useEditLedger';
import { Button, IconTile, Notice, RefusalNotice, Row, Sheet, Text } from '../common';
import { DayGrid } from '../recurring/DayGrid';

const IN_EVERY_MONTH = 28;

function MonthStartSheet({ ledger, onClose }: { ledger: Ledger; onClose(): void }) {
  const { t } = useTranslation();
  const [format, edit] = [useFormat(), useEditLedger(ledger)];
  const [monthStartDay, setDay] = useState(ledger.monthStartDay);
  const range = format.range(useBudgetMonth({ ...ledger, monthStartDay }).range);
  const save = useAction(() => edit({ monthStartDay }).then(onClose));

  return (
    <Sheet title={t('budgets.start.title')} onClose={onClose}>
      <Text variant="secondary" color="quiet">
        {t('budgets.start.hint')}
      </Text>
      <DayGrid label={t('budgets.start.title')} value={monthStartDay} onChange={setDay} />
      <Notice
        icon="calendar"
        message={t(`budgets.start.${monthStartDay > IN_EVERY_MONTH ? 'runsOrLastDay' : 'runs'}`, {
          range,
        })}
      />
      <RefusalNotice refusal={save.refusal} />
      <Button label={t('common.save')} onPress={save.run} />
    </Sheet>
  );
}

/** The day on which a private ledger's budget month starts. */
export function MonthStartRow({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={t('budgets.start.title')}
        value={t('budgets.start.day', { count: ledger.monthStartDay, ordinal: true })}
        leading={<IconTile icon="calendar" hue="amber" />}
        chevron
        onPress={() => setOpen(true)}
      />
      {open && <MonthStartSheet ledger={ledger} onClose={() => setOpen(false)} />}
    </>
  );
}
