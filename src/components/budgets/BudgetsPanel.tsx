import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CategoryStanding } from '@/domain/budgets/standing';
import type { Category } from '@/domain/ledger/category';
import type { Ledger } from '@/domain/ledger/ledger';
import { addMonths, type Month } from '@/domain/values/day';
import { useBudgetStanding } from '@/src/hooks/budgets/useBudgetStanding';
import { useBudgetMonth } from '@/src/hooks/ledger/useBudgetMonth';
import { useCoverage } from '@/src/hooks/records/useRecords';
import { CategoriesRow } from '../categories/CategoriesRow';
import { Arriving, ListCard, Notice, Section, Stepper, TILE_INSET } from '../common';
import { LedgersRow } from '../subLedgers/LedgersRow';
import { LimitRow, RING_INSET } from './LimitRow';
import { LimitSheet } from './LimitSheet';
import { MonthStartRow } from './MonthStartRow';
import { SuggestionCard } from './SuggestionCard';
import { TotalCard } from './TotalCard';

interface BudgetsPanelProps {
  ledger: Ledger;
  /** Left out for the current month, so that the panel moves on when that ends. */
  chosenMonth?: Month;
  onChooseMonth(month: Month | undefined): void;
}

export function BudgetsPanel({ ledger, chosenMonth, onChooseMonth }: BudgetsPanelProps) {
  const { t } = useTranslation();
  const { current } = useBudgetMonth(ledger);
  const past = chosenMonth && chosenMonth < current ? chosenMonth : undefined;
  const { month, name } = useBudgetMonth(ledger, past);
  const standing = useBudgetStanding(ledger, month);
  const budgetsHere = useCoverage(ledger.space, 'budgets') === 'all';
  const entriesHere = useCoverage(ledger.space, 'entries');
  const [editing, setEditing] = useState<{ category: Category | null } | null>(null);
  if (!budgetsHere || entriesHere === 'none') return <Arriving rows={5} />;

  const editorOf = (category: Category | null) =>
    past ? undefined : () => setEditing({ category });
  const limited = standing.categories.filter((each) => each.standing);
  const unlimited = standing.categories.filter(
    (each) => !each.standing && (each.spent !== 0 || !(past || each.category.forIncome)),
  );
  const section = (title: string, rows: CategoryStanding[]) =>
    rows.length > 0 && (
      <Section title={title}>
        <ListCard inset={RING_INSET}>
          {rows.map((row) => (
            <LimitRow
              key={row.category.id}
              {...row}
              currency={ledger.currency}
              onPress={editorOf(row.category)}
            />
          ))}
        </ListCard>
      </Section>
    );

  return (
    <>
      <Stepper
        label={name}
        atEnd={!past}
        onStep={(step) => {
          const next = addMonths(month, step);
          onChooseMonth(next < current ? next : undefined);
        }}
      />
      {entriesHere !== 'all' && <Notice message={t('ledger.stillArriving')} />}
      <TotalCard month={standing} currency={ledger.currency} onEdit={editorOf(null)} />
      {section(t('budgets.limits'), limited)}
      {!past && <SuggestionCard ledger={ledger} month={standing} />}
      {section(t('budgets.noLimit'), unlimited)}
      <Section title={t('budgets.setUp')}>
        <ListCard inset={TILE_INSET}>
          <CategoriesRow ledger={ledger} />
          {ledger.kind !== 'household' && <MonthStartRow ledger={ledger} />}
          <LedgersRow />
        </ListCard>
      </Section>
      {editing && <LimitSheet ledger={ledger} {...editing} onClose={() => setEditing(null)} />}
    </>
  );
}
