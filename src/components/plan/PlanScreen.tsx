import { useTranslation } from 'react-i18next';
import { PLAN_SECTIONS, usePlanRoute } from '@/src/hooks/budgets/usePlanRoute';
import { useLargeText } from '@/src/hooks/common/useLargeText';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { BudgetsPanel } from '../budgets/BudgetsPanel';
import { Badge, Screen, Segmented, TabHeader } from '../common';
import { GoalsPanel } from '../goals/GoalsPanel';
import { LedgerSwitcher } from '../ledger/LedgerSwitcher';
import { NetWorthPanel } from '../netWorth/NetWorthPanel';
import { AdSlot } from '../plus/AdSlot';
import { RecurringPanel } from '../recurring/RecurringPanel';

export function PlanScreen() {
  const { t } = useTranslation();
  const { ledger, choose } = useCurrentLedger();
  const largeText = useLargeText();
  const { section, month, show } = usePlanRoute();

  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.plan')}
          trailing={
            <>
              {(section === 'budgets' || section === 'recurring') && (
                <LedgerSwitcher ledger={ledger} onChange={({ id }) => choose(id)} />
              )}
              {section === 'netWorth' && (
                <Badge
                  icon="lock-closed"
                  label={t(largeText ? 'common.onlyYou' : 'plan.onlyYou')}
                />
              )}
            </>
          }
        />
      }
    >
      <Segmented
        tabs
        label={t('common.tabs.plan')}
        options={PLAN_SECTIONS.map((value) => ({ value, label: t(`plan.sections.${value}`) }))}
        value={section}
        onChange={(next) => show({ section: next })}
      />
      {section === 'budgets' && (
        <BudgetsPanel
          key={ledger.id}
          ledger={ledger}
          chosenMonth={month}
          onChooseMonth={(next) => show({ month: next })}
        />
      )}
      {section === 'goals' && <GoalsPanel />}
      {section === 'recurring' && <RecurringPanel ledger={ledger} />}
      {section === 'netWorth' && <NetWorthPanel />}
      <AdSlot />
    </Screen>
  );
}
