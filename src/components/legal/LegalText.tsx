import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Card, Header, Screen, Section, Text } from '../common';

function LegalText({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'legal' });
  const router = useRouter();
  const other = page === 'privacy' ? 'terms' : 'privacy';
  return (
    <Screen header={<Header title={t(`${page}.title`)} />}>
      <Card tinted feature>
        <Text weight="medium">{t(`${page}.summary`)}</Text>
      </Card>
      {t(`${page}.sections`, { returnObjects: true }).map(({ heading, body }) => (
        <Section key={heading} title={heading}>
          <Text color="quiet" selectable>
            {body}
          </Text>
        </Section>
      ))}
      <Button
        label={t(`${other}.title`)}
        variant="link"
        small
        onPress={() => router.replace(`/legal/${other}`)}
      />
    </Screen>
  );
}

export const PrivacyScreen = () => <LegalText page="privacy" />;
export const TermsScreen = () => <LegalText page="terms" />;
