import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { otherReading } from '@/domain/csv/answers';
import type { Question } from '@/domain/csv/problems';
import type { ImportPlan } from '@/domain/imports/plan';
import type { Action } from '@/src/hooks/common/useAction';
import type { CsvFile } from '@/src/hooks/imports/useCsvFile';
import { useImportPlan } from '@/src/hooks/imports/useImportPlan';
import type { ImportSettings } from '@/src/hooks/imports/useImportSettings';
import { sizeOf } from '@/src/hooks/imports/useStartImport';
import { Button, Header, HStack, RefusalNotice, Screen, Skeleton, Text } from '../common';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';
import { ColumnsSheet } from './ColumnsSheet';
import { columnSummary } from './columnWords';
import { HistoryNotice } from './HistoryNotice';
import { PlanSummary } from './PlanSummary';
import { QuestionCard } from './QuestionCard';
import { ReadingSettings } from './ReadingSettings';
import { SampleEntries } from './SampleEntries';
import { SkippedRows } from './SkippedRows';

interface PreviewScreenProps {
  file: CsvFile;
  settings: ImportSettings;
  start: Action<ImportPlan>;
  onBack(): void;
}

export function PreviewScreen({ file, settings, start, onBack }: PreviewScreenProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'imports' });
  const [{ table }, { ledger, choices, choose }] = [file, settings];
  const { couple, preview, plan, outdated } = useImportPlan(table, settings);
  const [editingColumns, setEditingColumns] = useState(false);
  const questions = preview.questions.filter(settings.isOpen);
  const roles = choices.roles ?? preview.roles;
  const columns = columnSummary(table, roles);
  const size = plan && sizeOf(plan);

  function reject(question: Question) {
    const other = otherReading(question, preview);
    if (other) choose(other);
    else if (question.code === 'columns') setEditingColumns(true);
    else onBack();
  }

  return (
    <Screen
      header={<Header title={t('title')} subtitle={file.name} onBack={onBack} />}
      footer={
        <>
          <RefusalNotice refusal={start.refusal} />
          {questions.length > 0 && (
            <Text variant="secondary" color="quiet" align="center">
              {t('questions.waiting', { count: questions.length })}
            </Text>
          )}
          <Button
            label={size ? t(`confirm.${size.unit}`, { count: size.count }) : t('title')}
            disabled={!size?.count || outdated || questions.length > 0}
            onPress={() => plan && start.run(plan)}
          />
        </>
      }
    >
      <HStack justify="space-between">
        <Text variant="section">{t('summary.into')}</Text>
        <LedgerSwitcher ledger={ledger} onChange={({ id }) => settings.setLedgerId(id)} />
      </HStack>
      <HistoryNotice ledger={ledger} />
      {questions.map((question) => (
        <QuestionCard
          key={JSON.stringify(question)}
          question={question}
          detail={question.code === 'columns' ? columns : undefined}
          onAccept={() => settings.accept(question)}
          onReject={() => reject(question)}
        />
      ))}
      {plan ? <PlanSummary plan={plan} couple={couple} /> : <Skeleton />}
      {plan && <SampleEntries plan={plan} ledger={ledger} />}
      <ReadingSettings
        preview={preview}
        settings={settings}
        couple={couple}
        columns={columns}
        onEditColumns={() => setEditingColumns(true)}
      />
      {plan && <SkippedRows table={table} skipped={plan.skipped} />}
      {editingColumns && (
        <ColumnsSheet
          table={table}
          roles={roles}
          onChange={(changed) => choose({ roles: changed })}
          onClose={() => setEditingColumns(false)}
        />
      )}
    </Screen>
  );
}
