import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Month } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useMonthToReview } from '@/src/hooks/review/useReview';
import { IconTile, Row } from '../common';

/** Opens a month in review, by default the one that last ended. */
export function ReviewRow({ couple, month: chosen }: { couple: Couple; month?: Month }) {
  const { t } = useTranslation();
  const [router, format, latest] = [useRouter(), useFormat(), useMonthToReview(couple)];
  const month = chosen ?? latest;
  return (
    <Row
      leading={<IconTile icon="sparkles" hue="pink" />}
      title={t('review.row', { month: format.day(`${month}-01`, 'month') })}
      subtitle={t('review.rowHint')}
      chevron
      onPress={() => router.push({ pathname: '/review', params: { id: couple.ledger.id, month } })}
    />
  );
}
