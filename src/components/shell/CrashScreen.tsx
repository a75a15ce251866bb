import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, VStack } from '../common';
import { AppFrame } from './AppFrame';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <AppFrame>
      <Screen>
        <VStack grow justify="center">
          <EmptyState
            icon="bandage"
            hue="coral"
            title={t('common.crash.title')}
            hint={t('common.crash.hint')}
            action={{ label: t('common.retry'), onPress: retry }}
          />
        </VStack>
      </Screen>
    </AppFrame>
  );
}
