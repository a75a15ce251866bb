import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';
import { Arriving } from './Skeleton';

/** For a route whose record does not exist. */
export function MissingScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<Header />}>
      <EmptyState
        icon="compass"
        hue="slate"
        title={t('common.missing.title')}
        hint={t('common.missing.hint')}
        action={{ label: t('common.missing.home'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

/** For a route whose record is still on its way. */
export const LoadingScreen = ({ title }: { title?: string }) => (
  <Screen header={<Header title={title} />}>
    <Arriving />
  </Screen>
);
