import { useTranslation } from 'react-i18next';
import { Card, Header, Screen, Section, Text } from '../common';

function LegalText({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'legal' });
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
    </Screen>
  );
}

export const PrivacyScreen = () => <LegalText page="privacy" />;
export const TermsScreen = () => <LegalText page="terms" />;
