import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { otherCategoryId } from '@/domain/ledger/category';
import type { EntryKind } from '@/domain/ledger/entry';
import { feedback } from '@/src/hooks/common/feedback';
import { problemText } from '@/src/hooks/common/useSchemaForm';
import { useEntryForm } from '@/src/hooks/entry/useEntryForm';
import { useEntrySource, type EntrySource } from '@/src/hooks/entry/useEntrySource';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import {
  Button,
  ChipRow,
  Dialog,
  FieldError,
  Header,
  HStack,
  LeaveDialog,
  LoadingScreen,
  MissingScreen,
  RefusalNotice,
  Screen,
  VStack,
} from '../common';
import { CategoryChips } from '../ledger/CategoryChips';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';
import { EntryDetails } from './EntryDetails';
import { Keypad } from './Keypad';
import { KindChip } from './KindChip';
import { TypedAmount } from './TypedAmount';

function EntryEditor({ source }: { source: EntrySource }) {
  const { t } = useTranslation();
  const form = useEntryForm(source);
  const { draft, ledger, change } = form;
  const categories = useCategories(ledger);
  const typingText = useKeyboardState(({ isVisible }) => isVisible);
  // A toast from the screen before would cover the keys.
  useEffect(() => feedback.dismiss(), []);

  const categoryId = categories.resolveId(draft.categoryId);
  const other = otherCategoryId(ledger.id);
  const offered = categories.list.filter(
    ({ id, forIncome }) =>
      id === categoryId || id === other || forIncome === (draft.kind === 'income'),
  );
  const changeKind = (kind: EntryKind) =>
    change(
      (kind === 'income') === (draft.kind === 'income') ? { kind } : { kind, categoryId: other },
    );

  return (
    <Screen
      header={
        <Header closes>
          <LedgerSwitcher ledger={ledger} onChange={form.chooseLedger} />
        </Header>
      }
      raisedFooter
      footer={
        <>
          <RefusalNotice refusal={form.refusal} />
          {!typingText && (
            <Keypad
              text={draft.amount}
              currency={ledger.currency}
              onChange={(amount) => change({ amount })}
            />
          )}
          <Button label={t(`entry.save.${draft.kind}`)} onPress={form.submit} />
        </>
      }
    >
      <VStack gap={4}>
        <HStack gap={4}>
          <TypedAmount text={draft.amount} currency={ledger.currency} />
          <KindChip kind={draft.kind} onChange={changeKind} />
        </HStack>
        <FieldError message={problemText(form.errors.amount)} />
        <ChipRow>
          <CategoryChips
            categories={offered}
            chosenId={categoryId}
            onChoose={(id) => change({ categoryId: id })}
          />
        </ChipRow>
        <EntryDetails form={form} />
      </VStack>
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

export function EntryScreen() {
  const source = useEntrySource();
  if (source === 'loading') return <LoadingScreen />;
  return source === 'missing' ? <MissingScreen /> : <EntryEditor source={source} />;
}
