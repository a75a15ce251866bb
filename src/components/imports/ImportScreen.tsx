import { useTranslation } from 'react-i18next';
import { useCsvFile, type CsvFile } from '@/src/hooks/imports/useCsvFile';
import { useImportSettings } from '@/src/hooks/imports/useImportSettings';
import { useStartImport } from '@/src/hooks/imports/useStartImport';
import { Header, HStack, Icon, Notice, RefusalNotice, Screen, Text, VStack } from '../common';
import { BusyScreen } from './BusyScreen';
import { ImportProgress } from './ImportProgress';
import { Introduction } from './Introduction';
import { PastImports } from './PastImports';
import { PlusButton } from './PlusButton';
import { PreviewScreen } from './PreviewScreen';

const PROMISES = ['preview', 'repeats', 'undo'] as const;

function ChosenFile({ file, onBack }: { file: CsvFile; onBack(): void }) {
  const { t } = useTranslation();
  const settings = useImportSettings(file.table);
  const start = useStartImport(file.name, settings.ledger);
  // The preview goes first, or it would compare the file with its own rows as they are added.
  if (start.pending || start.succeeded) return <BusyScreen message={t('imports.start.adding')} />;
  return <PreviewScreen file={file} settings={settings} start={start} onBack={onBack} />;
}

export function ImportScreen() {
  const { t } = useTranslation();
  const { file, reading, refusal, pick, forget } = useCsvFile();
  if (file) return <ChosenFile file={file} onBack={forget} />;
  if (reading) return <BusyScreen message={t('imports.start.reading', { name: reading })} />;

  return (
    <Screen
      header={<Header title={t('imports.title')} />}
      footer={
        <>
          {refusal && (
            <Notice
              tone="danger"
              icon="alert-circle"
              message={t(`csv.refusal.${refusal.code}`, { ...refusal })}
            />
          )}
          <RefusalNotice refusal={pick.refusal} />
          <PlusButton
            label={t('imports.start.choose')}
            icon="folder-open"
            onPress={() => pick.run()}
          />
        </>
      }
    >
      <Introduction direction="in" title={t('imports.start.title')} hint={t('imports.start.hint')}>
        <VStack align="center">
          <VStack gap={8}>
            {PROMISES.map((promise) => (
              <HStack key={promise}>
                <Icon name="checkmark-circle" color="positive" size={18} />
                <Text variant="secondary">{t(`imports.start.${promise}`)}</Text>
              </HStack>
            ))}
          </VStack>
        </VStack>
      </Introduction>
      <ImportProgress />
      <PastImports />
    </Screen>
  );
}
