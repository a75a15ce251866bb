import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Rule } from '@/domain/recurring/rule';
import { isOver } from '@/domain/recurring/schedule';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useCouple, type Couple } from '@/src/hooks/household/useCouple';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { useCategories } from '@/src/hooks/ledger/useCategories';
import { useRuleActions } from '@/src/hooks/recurring/useRuleActions';
import { useRules } from '@/src/hooks/recurring/useRules';
import { useScheduleWords } from '@/src/hooks/recurring/useScheduleWords';
import { AdaptiveStack, Button, Card, Fact, Money, Notice, Sheet } from '../common';

function SharingFacts({ couple, rule }: { couple: Couple; rule: Rule }) {
  const { t } = useTranslation();
  const words = useSplitWords();
  const expense = rule.kind === 'expense';
  const payers = {
    joint: t('household.split.joint'),
    [couple.me.seat]: t('common.you'),
    [couple.partner.seat]: couple.partner.name,
  };
  return (
    <>
      <Fact
        label={t(expense ? 'household.split.paidBy' : 'household.split.receivedBy')}
        value={payers[rule.paidBy ?? 'joint'] ?? ''}
      />
      {expense && <Fact label={t('household.split.title')} value={words.shares(couple, rule)} />}
    </>
  );
}

interface RuleSheetProps {
  ledger: Ledger;
  rule: Rule;
  onClose(): void;
}

export function RuleSheet({ ledger, rule, onClose }: RuleSheetProps) {
  const { t } = useTranslation();
  const [format, couple, actions] = [
    useFormat(),
    useCouple(ledger.id),
    useRuleActions(ledger, rule),
  ];
  const category = useCategories(ledger).find(rule.categoryId);
  const amountHome = useRules(ledger).valueOf(rule);
  const { repeats, next } = useScheduleWords(rule);
  const toggle = rule.active ? 'pause' : 'resume';
  const act = (action: 'edit' | 'remove' | typeof toggle) => () => {
    onClose();
    actions?.[action]();
  };

  return (
    <Sheet title={rule.payee} onClose={onClose}>
      <Money amount={rule.amount} currency={rule.currency} signed fits={15} />
      <Card>
        {rule.currency !== ledger.currency && (
          <Fact
            label={t('recurring.todayIn', { currency: ledger.currency })}
            value={format.money(amountHome, ledger.currency, { signed: true })}
          />
        )}
        <Fact label={t('recurring.fields.interval')} value={repeats} />
        <Fact label={t('recurring.fields.nextDate')} value={next} />
        {rule.endDate && (
          <Fact label={t('recurring.fields.endDate')} value={format.day(rule.endDate, 'dated')} />
        )}
        {category && <Fact label={t('recurring.fields.category')} value={category.name} />}
        {couple && <SharingFacts couple={couple} rule={{ ...rule, amountHome }} />}
      </Card>
      {actions ? (
        <>
          {!rule.active && !isOver(rule) && <Notice message={t('recurring.resumeHint')} />}
          <AdaptiveStack>
            <Button label={t('common.delete')} variant="danger" grow onPress={act('remove')} />
            {!isOver(rule) && (
              <Button
                label={t(`recurring.${toggle}`)}
                variant="secondary"
                grow
                onPress={act(toggle)}
              />
            )}
          </AdaptiveStack>
          <Button label={t('common.edit')} onPress={act('edit')} />
        </>
      ) : (
        <Notice
          tone="neutral"
          icon="lock-closed"
          message={t('recurring.partnerOwns', { name: couple?.partner.name ?? '' })}
        />
      )}
    </Sheet>
  );
}
