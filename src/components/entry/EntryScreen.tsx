import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { feedback } from '@/src/hooks/common/feedback';
import { useEntryForm } from '@/src/hooks/entry/useEntryForm';
import { useEntrySource, type EntrySource } from '@/src/hooks/entry/useEntrySource';
import { Scanner } from '../capture/Scanner';
import {
  Button,
  Dialog,
  Header,
  IconButton,
  LeaveDialog,
  LoadingScreen,
  MissingScreen,
  RefusalNotice,
  Screen,
  VStack,
} from '../common';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';
import { EntryAmount } from './EntryAmount';
import { EntryCategory } from './EntryCategory';
import { EntryDetails } from './EntryDetails';
import { EntryOrigin } from './EntryOrigin';
import { Keypad, useSnugGap } from './Keypad';

interface EntryScreenProps {
  /** Opens with the camera in front. */
  scanFirst?: boolean;
}

function EntryEditor({ source, scanFirst = false }: EntryScreenProps & { source: EntrySource }) {
  const { t } = useTranslation();
  const form = useEntryForm(source);
  const { draft, currency } = form;
  const [scanning, setScanning] = useState(scanFirst);
  const gap = useSnugGap();
  const typingText = useKeyboardState(({ isVisible }) => isVisible);
  // A toast from the screen before would cover the keys.
  useEffect(() => feedback.dismiss(), []);

  return (
    <Screen
      header={
        <Header
          closes
          trailing={
            <IconButton
              icon="camera-outline"
              label={t('scan.title')}
              onPress={() => setScanning(true)}
            />
          }
        >
          <LedgerSwitcher ledger={form.ledger} onChange={form.chooseLedger} />
        </Header>
      }
      raisedFooter
      footer={
        <>
          <RefusalNotice refusal={form.refusal} />
          {!typingText && (
            <Keypad
              text={draft.amount}
              currency={currency}
              onChange={(amount) => form.change({ amount })}
            />
          )}
          <Button label={t(`entry.save.${draft.kind}`)} onPress={form.submit} />
        </>
      }
    >
      <VStack gap={gap}>
        <EntryOrigin form={form} problem={source.problem} />
        <EntryAmount form={form} />
        <EntryCategory form={form} />
        <EntryDetails form={form} />
      </VStack>
      {scanning && (
        <Scanner currency={currency} onScanned={form.takeScan} onClose={() => setScanning(false)} />
      )}
      <LeaveDialog guard={form.guard} />
      {form.sharing && (
        <Dialog
          title={t('entry.move.title')}
          message={t('entry.move.message', { name: form.couple?.partner.name ?? '' })}
          confirmLabel={t('entry.move.confirm')}
          onConfirm={form.sharing.confirm}
          onCancel={form.sharing.cancel}
        />
      )}
    </Screen>
  );
}

export function EntryScreen({ scanFirst }: EntryScreenProps) {
  const source = useEntrySource();
  if (source === 'loading') return <LoadingScreen />;
  if (source === 'missing') return <MissingScreen />;
  return <EntryEditor source={source} scanFirst={scanFirst} />;
}
