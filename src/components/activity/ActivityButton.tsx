import { useTranslation } from 'react-i18next';
import { useNews } from '@/src/hooks/activity/useActivity';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { IconButton } from '../common';

export function ActivityButton({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const [hasNews, open] = [useNews(couple).unread.length > 0, useOpenPage(couple.household.id)];
  return (
    <IconButton
      icon="time-outline"
      label={t(hasNews ? 'activity.withNews' : 'activity.title')}
      dot={hasNews}
      onPress={() => open('activity')}
    />
  );
}
