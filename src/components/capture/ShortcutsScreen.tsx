import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Badge, Card, Header, HStack, Notice, Screen, Section, Text, VStack } from '../common';
import { LinkBuilder } from './LinkBuilder';

export function ShortcutsScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'shortcuts' });
  const steps = t(Platform.OS === 'android' ? 'steps.android' : 'steps.ios', {
    returnObjects: true,
  });

  return (
    <Screen header={<Header title={t('title')} />}>
      <Text variant="secondary" color="quiet">
        {t('about')}
      </Text>
      <LinkBuilder />
      <Section title={t('howTo')}>
        <Card role="list">
          {steps.map((step, index) => (
            <HStack key={step} role="listitem" gap={12} align="flex-start">
              <VStack>
                <Badge tone="accent" label={String(index + 1)} />
              </VStack>
              <Text variant="secondary" grow>
                {step}
              </Text>
            </HStack>
          ))}
        </Card>
        <Notice icon="apps" message={t('quickActions')} />
      </Section>
    </Screen>
  );
}
