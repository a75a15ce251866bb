import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SkippedRow } from '@/domain/csv/preview';
import type { Table } from '@/domain/csv/table';
import { Row, Section } from '../common';
import { quoteCells } from './columnWords';
import { GrowingList } from './GrowingList';

export function SkippedRows({ table, skipped }: { table: Table; skipped: SkippedRow[] }) {
  const { t } = useTranslation();
  const cellsByLine = useMemo(
    () => new Map([...table.titles, ...table.rows].map(({ line, cells }) => [line, cells])),
    [table],
  );
  if (skipped.length === 0) return null;
  return (
    <Section title={t('imports.skipped.title')}>
      <GrowingList items={skipped}>
        {({ line, reason }) => (
          <Row
            key={line}
            testID="skipped-row"
            title={t(`csv.skipped.${reason.code}`, { ...reason })}
            subtitle={quoteCells([
              t('imports.skipped.line', { line }),
              ...(cellsByLine.get(line) ?? []),
            ])}
          />
        )}
      </GrowingList>
    </Section>
  );
}
