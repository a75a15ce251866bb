import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../session/runtime';

export function useQuickActions() {
  const { t } = useTranslation();
  const { quickActions } = useServices();

  useEffect(() => {
    // Some Android launchers have no such menu, and refuse.
    void Promise.allSettled([quickActions.offer({ entry: t('entry.add'), scan: t('scan.title') })]);
    return quickActions.onChosen((action) => router.navigate(`/${action}`));
  }, [quickActions, t]);
}
