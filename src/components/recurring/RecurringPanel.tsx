import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { RULE_KINDS } from '@/domain/recurring/rule';
import { monthlyAverage } from '@/domain/recurring/upcoming';
import { groupBy } from '@/domain/values/lists';
import { useAddRule } from '@/src/hooks/recurring/useRuleActions';
import { useRules } from '@/src/hooks/recurring/useRules';
import { Figure } from '../charts/Figure';
import {
  AdaptiveStack,
  Arriving,
  Button,
  EmptyState,
  ListCard,
  Section,
  TILE_INSET,
} from '../common';
import { ReminderSwitch } from './ReminderSwitch';
import { RuleRow } from './RuleRow';

const SECTIONS = ['running', 'stopped'] as const;

export function RecurringPanel({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { rules, loading, valueOf } = useRules(ledger);
  const add = useAddRule(ledger);
  const sections = groupBy(rules, ({ active }) => (active ? 'running' : 'stopped'));

  if (rules.length === 0) {
    return loading ? (
      <Arriving />
    ) : (
      <EmptyState
        icon="repeat"
        hue="teal"
        title={t('recurring.emptyTitle')}
        hint={t('recurring.emptyHint')}
        action={add}
      />
    );
  }
  return (
    <>
      <AdaptiveStack>
        {RULE_KINDS.map((kind) => (
          <Figure
            key={kind}
            label={t(`recurring.monthly.${kind}`)}
            amount={monthlyAverage(rules, kind, valueOf)}
            currency={ledger.currency}
          />
        ))}
      </AdaptiveStack>
      {SECTIONS.filter((name) => sections.has(name)).map((name) => (
        <Section key={name} title={t(`recurring.${name}`)}>
          <ListCard inset={TILE_INSET}>
            {sections.get(name)?.map((rule) => (
              <RuleRow key={rule.id} ledger={ledger} rule={rule} />
            ))}
          </ListCard>
        </Section>
      ))}
      <Button {...add} icon="add" variant="secondary" />
      <ListCard>
        <ReminderSwitch />
      </ListCard>
    </>
  );
}
