import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Payer, Split } from '@/domain/household/split';
import { isSpending, type EntryKind } from '@/domain/ledger/entry';
import type { Converted } from '@/domain/values/conversion';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useSplitChoice } from '@/src/hooks/household/useSplitChoice';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { AdaptiveStack, Avatar, FieldError, Segmented, Text, VStack } from '../common';
import { CustomSplitSheet } from './CustomSplitSheet';
import { IncomePrompt } from './IncomePrompt';

const Field = ({ label, children }: { label: string; children: ReactNode }) => (
  <AdaptiveStack>
    <Text aria-hidden variant="secondary" color="quiet" style={styles.label}>
      {label}
    </Text>
    <VStack grow>{children}</VStack>
  </AdaptiveStack>
);

interface SharingFieldsProps {
  couple: Couple;
  kind: EntryKind;
  /** Signed, and zero while no amount has been typed. */
  money: Pick<Converted, 'amount' | 'amountHome' | 'currency'>;
  paidBy: Payer;
  split: Split;
  error?: string;
  onChange(changes: { paidBy?: Payer; split?: Split }): void;
}

/** Who paid for something shared, and how it is split. */
export function SharingFields({
  couple,
  kind,
  money,
  paidBy,
  split,
  error,
  onChange,
}: SharingFieldsProps) {
  const { t } = useTranslation();
  const words = useSplitWords();
  const setSplit = (next: Split) => onChange({ split: next });
  const { custom, ...choice } = useSplitChoice(couple, split, setSplit);
  const { me, partner } = couple;
  const divided = isSpending(kind) && paidBy !== 'joint';
  const payerLabel = t(
    kind === 'refund' || kind === 'income'
      ? 'household.split.receivedBy'
      : 'household.split.paidBy',
  );
  const customLabel = !custom
    ? t('household.split.custom')
    : custom.mode === 'exact'
      ? t('household.split.modes.exact')
      : words.ratio(couple, custom);

  return (
    <VStack gap={8} style={styles.fields}>
      <Field label={payerLabel}>
        <Segmented<Payer>
          label={payerLabel}
          options={[
            { value: me.seat, label: t('common.you'), leading: <Avatar {...me} size={20} /> },
            {
              value: partner.seat,
              label: partner.name,
              leading: <Avatar {...partner} size={20} />,
            },
            { value: 'joint', label: t('household.split.joint') },
          ]}
          value={paidBy}
          onChange={(payer) => onChange({ paidBy: payer })}
        />
      </Field>
      {divided && (
        <Field label={t('household.split.title')}>
          <Segmented
            label={t('household.split.title')}
            options={[
              { value: 'equal', label: t('household.split.modes.equal') },
              { value: 'custom', label: customLabel },
              { value: 'income', label: t('household.split.modes.income') },
            ]}
            value={choice.value}
            onChange={choice.choose}
          />
        </Field>
      )}
      {divided && choice.fellBack && (
        <IncomePrompt couple={couple} onFollow={() => choice.choose('income')} />
      )}
      <FieldError message={error} />
      {isSpending(kind) && !error && (
        <Text testID="shares" variant="caption" weight="medium" color="quiet" align="center">
          {words.shares(couple, { ...money, kind, paidBy, split })}
        </Text>
      )}
      {choice.customizing && (
        <CustomSplitSheet
          couple={couple}
          money={money}
          split={split}
          onChange={setSplit}
          onClose={choice.stopCustomizing}
        />
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({ fields: { paddingVertical: 8 }, label: { minWidth: 56 } });
