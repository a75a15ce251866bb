import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contribution } from '@/domain/goals/goal';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import { useContributions } from '@/src/hooks/goals/useContributions';
import type { GoalView } from '@/src/hooks/goals/useGoals';
import {
  Avatar,
  Button,
  IconTile,
  ListCard,
  Row,
  Section,
  Sheet,
  Text,
  TILE_INSET,
} from '../common';

const PAGE = 20;

function ContributionRow({ view, contribution }: { view: GoalView; contribution: Contribution }) {
  const { t } = useTranslation();
  const [format, dayName] = [useFormat(), useDayName()];
  const { canRemove, remove } = useContributions(view);
  const [open, setOpen] = useState(false);
  const { couple, goal } = view;
  const { amount, date, note, seat } = contribution;
  const person = couple && (seat === couple.me.seat ? couple.me : couple.partner);
  const who = person && (person === couple.me ? t('common.you') : person.name);

  const row = {
    title: note || t(amount > 0 ? 'goals.contribution.deposit' : 'goals.contribution.withdrawal'),
    subtitle: [who, dayName(date)].filter(Boolean).join(' · '),
    value: format.money(amount, goal.currency, { signed: true }),
    valueColor: amount > 0 ? ('positive' as const) : undefined,
    leading: person ? (
      <Avatar {...person} size={40} />
    ) : (
      <IconTile icon={amount > 0 ? 'add' : 'remove'} hue={amount > 0 ? goal.hue : 'slate'} />
    ),
  };

  return (
    <>
      <Row
        {...row}
        testID="contribution-row"
        onPress={canRemove(contribution) ? () => setOpen(true) : undefined}
      />
      {open && (
        <Sheet title={goal.name} onClose={() => setOpen(false)}>
          <ListCard>
            <Row {...row} />
          </ListCard>
          <Button
            label={t('common.delete')}
            variant="danger"
            onPress={() => remove(contribution)}
          />
        </Sheet>
      )}
    </>
  );
}

export function GoalHistory({ view }: { view: GoalView }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(PAGE);
  const { contributions } = view;
  return (
    <Section title={t('goals.history')}>
      {contributions.length === 0 ? (
        <Text variant="secondary" color="quiet">
          {t('goals.noHistory')}
        </Text>
      ) : (
        <ListCard inset={TILE_INSET}>
          {contributions.slice(0, shown).map((contribution) => (
            <ContributionRow key={contribution.id} view={view} contribution={contribution} />
          ))}
        </ListCard>
      )}
      {contributions.length > shown && (
        <Button
          label={t('goals.showEarlier')}
          variant="link"
          small
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
