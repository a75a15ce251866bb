import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useReview } from '@/src/hooks/review/useReview';
import { describeCard, useReviewCard } from '@/src/hooks/review/useReviewCard';
import { ListCard, LoadingScreen, SwitchRow } from '../common';
import { ShareCardScreen } from '../share/ShareCardScreen';
import { drawReviewCard } from './drawReviewCard';

/** The choice to show amounts is not remembered: every card starts without them. */
export function ReviewCardScreen({ couple }: { couple: Couple }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'review.card' });
  const [amounts, setAmounts] = useState(false);
  const [goals, setGoals] = useState(true);
  const review = useReview(couple);
  const { content, loading } = useReviewCard(review, { amounts, goals });
  if (loading || !review.arrived) return <LoadingScreen title={t('open')} />;

  return (
    <ShareCardScreen
      design={{ content, background: content.palette.paper, draw: drawReviewCard }}
      fileName={t('fileName', { month: review.period.month })}
      description={describeCard(content)}
    >
      <ListCard>
        <SwitchRow
          title={t('amounts')}
          subtitle={t('amountsHint')}
          value={amounts}
          onChange={setAmounts}
        />
        {review.goals.length > 0 && (
          <SwitchRow title={t('goals')} value={goals} onChange={setGoals} />
        )}
      </ListCard>
    </ShareCardScreen>
  );
}
