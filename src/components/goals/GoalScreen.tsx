import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Direction } from '@/domain/goals/forms';
import { useGoal, type GoalAddress, type GoalView } from '@/src/hooks/goals/useGoals';
import { useManageGoal, type ManageGoal } from '@/src/hooks/goals/useManageGoal';
import {
  AdaptiveStack,
  Button,
  Header,
  LoadingScreen,
  MissingScreen,
  Notice,
  RefusalNotice,
  Screen,
  Text,
} from '../common';
import { ContributionSheet } from './ContributionSheet';
import { GoalHistory } from './GoalHistory';
import { GoalMenu } from './GoalMenu';
import { GoalSummary } from './GoalSummary';

function GoalPage({ view, manage }: { view: GoalView; manage: ManageGoal }) {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<Direction | null>(null);
  const { goal, couple, editable, takesContributions, saved, remaining } = view;
  const partner = couple && { name: couple.partner.name };
  const reopen = {
    label: t('goals.reopen'),
    busy: manage.pending,
    onPress: () => manage.run('reopen'),
  };

  return (
    <Screen
      header={
        <Header
          title={goal.name}
          subtitle={partner ? t('goals.withPartner', partner) : t('common.onlyYou')}
          trailing={editable && <GoalMenu view={view} manage={manage} />}
        />
      }
      footer={
        takesContributions && (
          <AdaptiveStack>
            {saved > 0 && (
              <Button
                label={t('goals.contribution.withdraw')}
                variant="secondary"
                grow
                onPress={() => setDirection('withdraw')}
              />
            )}
            <Button label={t('goals.contribution.add')} grow onPress={() => setDirection('add')} />
          </AdaptiveStack>
        )
      }
    >
      <RefusalNotice refusal={manage.refusal} />
      {couple?.ledger.archived ? (
        <Notice tone="neutral" icon="lock-closed" message={t('goals.closed')} />
      ) : (
        goal.status === 'finished' && (
          <Notice message={t('goals.isFinished')} action={editable ? reopen : undefined} />
        )
      )}
      <GoalSummary view={view} />
      {editable && takesContributions && remaining === 0 && (
        <Button
          label={t('goals.finish')}
          icon="checkmark-done"
          variant="secondary"
          busy={manage.pending}
          onPress={() => manage.run('finish')}
        />
      )}
      <GoalHistory view={view} />
      {partner && takesContributions && !editable && (
        <Text variant="caption" color="quiet" align="center">
          {t('goals.partnerOwns', partner)}
        </Text>
      )}
      {direction && (
        <ContributionSheet view={view} direction={direction} onClose={() => setDirection(null)} />
      )}
    </Screen>
  );
}

export function GoalScreen(address: GoalAddress) {
  const { view, loading } = useGoal(address);
  const manage = useManageGoal(address);
  // A goal that is being deleted stays on screen until the screen has gone.
  const [latest, keep] = useState(view);
  if (view && view !== latest) keep(view);
  const shown = manage.pending || manage.succeeded ? latest : view;
  if (loading) return <LoadingScreen />;
  return shown ? <GoalPage view={shown} manage={manage} /> : <MissingScreen />;
}
