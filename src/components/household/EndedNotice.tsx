import { useTranslation } from 'react-i18next';
import { dayAt } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import type { Couple } from '@/src/hooks/household/useCouple';
import { Notice } from '../common';

export function EndedNotice({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { endedAt } = couple.household;
  if (endedAt === null) return null;
  const day = format.day(dayAt(endedAt), 'dated');
  return <Notice tone="neutral" icon="lock-closed" message={t('household.past.ended', { day })} />;
}
