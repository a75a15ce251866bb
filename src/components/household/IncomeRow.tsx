import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useProfile } from '@/src/hooks/session/useProfile';
import { IconTile, Row } from '../common';

/** It leaves the amount off, since a partner may be looking on. */
export function IncomeRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.income' });
  const [router, { monthlyIncome }] = [useRouter(), useProfile()];
  return (
    <Row
      leading={<IconTile icon="briefcase" hue="teal" />}
      title={t('amount')}
      subtitle={t(monthlyIncome ? 'given' : 'notGiven')}
      chevron
      onPress={() => router.push('/income')}
    />
  );
}
