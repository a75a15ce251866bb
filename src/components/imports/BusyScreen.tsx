import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/src/hooks/common/useTheme';
import { Header, Screen, Text, VStack } from '../common';

/** The system draws the spinner, so it turns while a long file holds up everything else. */
export function BusyScreen({ message }: { message: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Screen header={<Header title={t('imports.title')} />}>
      <VStack grow gap={16} justify="center">
        <ActivityIndicator size="large" color={colors.accent} aria-label={t('common.loading')} />
        <Text
          role="status"
          accessibilityLiveRegion="polite"
          color="quiet"
          align="center"
          numberOfLines={3}
        >
          {message}
        </Text>
      </VStack>
    </Screen>
  );
}
