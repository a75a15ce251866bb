import { useTranslation } from 'react-i18next';
import { otherCategoryId } from '@/domain/ledger/category';
import { MAX_PAYEE_LENGTH } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { RULE_KINDS, type Rule } from '@/domain/recurring/rule';
import { problemText } from '@/src/hooks/common/useSchemaForm';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { useRuleForm } from '@/src/hooks/recurring/useRuleForm';
import {
  AmountField,
  Button,
  ChipRow,
  FormField,
  Header,
  Labelled,
  LeaveDialog,
  RefusalNotice,
  Screen,
  Segmented,
} from '../common';
import { CurrencyField } from '../currency/CurrencyField';
import { ConversionLine } from '../fx/ConversionLine';
import { SharingFields } from '../household/SharingFields';
import { CategoryChips } from '../ledger/CategoryChips';
import { FieldPair } from './FieldPair';
import { SavingNote, ScheduleFields } from './ScheduleFields';

export function RuleScreen({ ledger, rule }: { ledger: Ledger; rule: Rule | undefined }) {
  const { t } = useTranslation();
  const [form, categories] = [useRuleForm(ledger, rule), useCategories(ledger)];
  const { draft, control, couple, currency, conversion, change } = form;
  const { kind, paidBy, split } = draft;
  const [chosenId, otherId] = [categories.resolveId(draft.categoryId), otherCategoryId(ledger.id)];

  function chooseKind(next: Rule['kind']) {
    const usual = categories.list.find(({ forIncome }) => forIncome && next === 'income');
    if (next !== kind) change({ kind: next, categoryId: usual?.id ?? otherId });
  }

  return (
    <Screen
      header={
        <Header
          closes
          title={t(rule ? 'recurring.edit' : 'recurring.add')}
          subtitle={ledgerName(ledger)}
        />
      }
      footer={
        <>
          <RefusalNotice refusal={form.refusal} />
          <SavingNote form={form} isNew={!rule} />
          <Button label={t('common.save')} onPress={form.submit} />
        </>
      }
    >
      <Segmented
        label={t('recurring.fields.kind')}
        options={RULE_KINDS.map((value) => ({ value, label: t(`recurring.kinds.${value}`) }))}
        value={kind}
        onChange={chooseKind}
      />
      <FormField
        control={control}
        name="payee"
        label={t('recurring.fields.payee')}
        placeholder={t(`recurring.examples.${kind}`)}
        maxLength={MAX_PAYEE_LENGTH}
      />
      <FieldPair>
        <AmountField
          control={control}
          name="amount"
          label={t('recurring.fields.amount')}
          currency={currency}
        />
        <CurrencyField
          label={t('common.currency.title')}
          value={currency}
          onChange={form.setCurrency}
        />
      </FieldPair>
      <ConversionLine conversion={conversion} />
      <Labelled label={t('recurring.fields.category')}>
        <ChipRow>
          <CategoryChips
            categories={categories.list.filter(
              ({ id, forIncome }) => forIncome === (kind === 'income') || id === otherId,
            )}
            chosenId={chosenId}
            onChoose={(categoryId) => change({ categoryId })}
          />
        </ChipRow>
      </Labelled>
      <ScheduleFields form={form} isNew={!rule} />
      {couple && paidBy && split && (
        <SharingFields
          {...{ couple, kind, paidBy, split }}
          money={conversion.converted ?? { ...conversion.wanted, amountHome: 0 }}
          error={problemText(form.errors.split)}
          onChange={change}
        />
      )}
      <LeaveDialog guard={form.guard} />
    </Screen>
  );
}
