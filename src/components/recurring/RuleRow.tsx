import { useState } from 'react';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Rule } from '@/domain/recurring/rule';
import type { Day } from '@/domain/values/day';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useScheduleWords } from '@/src/hooks/recurring/useScheduleWords';
import { Money, Row } from '../common';
import { CategoryTile } from '../ledger/CategoryTile';
import { RuleSheet } from './RuleSheet';

interface RuleRowProps {
  ledger: Ledger;
  rule: Rule;
  /** The occurrence to show, if not the next. */
  date?: Day;
}

export function RuleRow({ ledger, rule, date = rule.nextDate }: RuleRowProps) {
  const category = useCategories(ledger).find(rule.categoryId);
  const { often, next } = useScheduleWords({ ...rule, nextDate: date });
  const [open, setOpen] = useState(false);

  return (
    <>
      <Row
        testID="rule-row"
        title={rule.payee}
        subtitle={`${next} · ${often}`}
        leading={<CategoryTile category={category} />}
        value={
          <Money
            amount={rule.amount}
            currency={rule.currency}
            signed
            variant="body"
            weight="semibold"
            fits={11}
            figures
            color={!rule.active ? 'quiet' : rule.kind === 'income' ? 'positive' : 'text'}
          />
        }
        oneLine
        onPress={() => setOpen(true)}
      />
      {open && <RuleSheet ledger={ledger} rule={rule} onClose={() => setOpen(false)} />}
    </>
  );
}
