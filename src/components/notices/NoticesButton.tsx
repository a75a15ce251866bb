import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useNotices } from '@/src/hooks/notices/useNotices';
import { IconButton } from '../common';

export function NoticesButton() {
  const { t } = useTranslation();
  const [router, { unreadCount }] = [useRouter(), useNotices()];
  return (
    <IconButton
      icon="notifications-outline"
      label={t('notices.open', { count: unreadCount })}
      dot={unreadCount > 0}
      onPress={() => router.push('/notices')}
    />
  );
}
