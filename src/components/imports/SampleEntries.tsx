import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '@/domain/imports/plan';
import type { Category } from '@/domain/ledger/category';
import type { EntryFields } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { useFormat } from '@/src/hooks/common/useFormat';
import { entryTitle, useEntryWords } from '@/src/hooks/ledger/useEntryWords';
import { ListCard, Row, Section, Text, TILE_INSET } from '../common';
import { CategoryTile } from '../ledger/CategoryTile';
import { AMOUNT_COLORS } from '../ledger/EntryRow';

const SHOWN = 4;

interface SampleProps {
  ledger: Ledger;
  entry: EntryFields;
  /** Its category, when the import has yet to make it. */
  planned: Category | undefined;
}

function Sample({ ledger, entry, planned }: SampleProps) {
  const { t } = useTranslation();
  const [format, words] = [useFormat(), useEntryWords(ledger, entry)];
  const category = planned ?? words.category;
  const details = [
    entry.currency !== ledger.currency && format.money(Math.abs(entry.amount), entry.currency),
    entry.kind !== 'expense' && t(`entry.kinds.${entry.kind}`),
    entry.payee && category?.name,
    words.payment ?? entry.note,
  ];
  return (
    <Row
      oneLine
      testID="sample-entry"
      leading={<CategoryTile category={category} />}
      title={entryTitle(entry, category)}
      subtitle={details.filter(Boolean).join(' · ')}
      value={
        <>
          <Text weight="semibold" color={AMOUNT_COLORS[entry.kind]} figures>
            {words.amount}
          </Text>
          <Text variant="caption" color="quiet">
            {format.day(entry.date, 'dated')}
          </Text>
        </>
      }
    />
  );
}

export function SampleEntries({ plan, ledger }: { plan: ImportPlan; ledger: Ledger }) {
  const { t } = useTranslation();
  if (plan.entries.length === 0) return null;
  return (
    <Section title={t('imports.sample')}>
      <ListCard inset={TILE_INSET}>
        {plan.entries.slice(0, SHOWN).map((entry, index) => (
          <Sample
            key={index}
            ledger={ledger}
            entry={{ ...entry, importId: null }}
            planned={plan.categories.created.find(({ id }) => id === entry.categoryId)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
